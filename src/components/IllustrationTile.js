import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../config/theme';
import Illustration from './Illustration';

export default function IllustrationTile({ name, palette }) {
  return (
    <View style={[styles.tile, { backgroundColor: palette.tint }]}>
      <Illustration name={name} size={42} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.sm + 1, borderRadius: radii.md + 2 },
});
