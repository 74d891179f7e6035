import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../config/theme';
import { GradientFill } from './shared';

const CLOUD = 'M12 36a11 11 0 0 1 2-22h6a15 15 0 0 1 28 0h16a11 11 0 0 1 0 22z';

/** Fills its parent with sky, a cloud and hills along the bottom edge. */
export default function Landscape() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <GradientFill colors={[colors.sky, colors.skyLight]} />
      <Svg width={76} height={37} style={styles.cloud}>
        <Path d={CLOUD} fill={colors.card} opacity={0.85} />
      </Svg>
      <Svg
        viewBox="0 0 400 96"
        preserveAspectRatio="none"
        width="100%"
        height={96}
        style={styles.hills}
      >
        <Path d="M0 28Q70-14 190 26T400 10V96H0z" fill={colors.hillFar} />
        <Path d="M0 62Q130 28 250 50T400 44V96H0z" fill={colors.hillNear} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cloud: { position: 'absolute', top: 6, left: '56%' },
  hills: { position: 'absolute', bottom: 0 },
});
