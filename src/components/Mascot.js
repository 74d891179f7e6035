import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import {
  createMascotSvg,
  MASCOT_ASPECT_RATIO,
} from '../assets/illustrations/mascot';

/** `pose` is wave, cheer, think, sleep, offline or locked. `width` may be a percentage. */
function Mascot({ pose = 'wave', width, style }) {
  return (
    <View
      aria-hidden
      style={[{ width, aspectRatio: MASCOT_ASPECT_RATIO }, style]}
    >
      <SvgXml xml={createMascotSvg(pose)} width="100%" height="100%" />
    </View>
  );
}

export default memo(Mascot);
