import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import bundledIcons from '../assets/illustrations/icons.json';

/** Draws the bundled icon `name`, or the `svg` markup of a pack. `size` may be a percentage. */
function Illustration({ name, svg = bundledIcons[name], size, style }) {
  return (
    <View aria-hidden style={[styles.square, { width: size }, style]}>
      <SvgXml xml={svg} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1 },
});

export default memo(Illustration);
