import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';

export default function Card({ style, ...viewProps }) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.lg,
    padding: spacing.lg,
    gap: spacing.md,
  },
});
