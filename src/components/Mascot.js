import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import {
  createMascotSvg,
  MASCOT_ASPECT_RATIO,
} from '../assets/illustrations/mascot';

/** `pose` is wave, cheer, think, sleep, offline or locked. `width` may be a percentage. */
function Mascot({ pose = 'wave', width, style }) {
  return (
    <View aria-hidden style={[{ width }, style]}>
      {/* On the outer view, Yoga would apply aspectRatio before maxWidth. */}
      <View style={styles.picture}>
        <SvgXml xml={createMascotSvg(pose)} width="100%" height="100%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: MASCOT_ASPECT_RATIO },
});

export default memo(Mascot);
