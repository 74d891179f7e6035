import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../config/theme';
import { GradientFill } from './shared';

const CLOUD = 'M12 36a11 11 0 0 1 2-22h6a15 15 0 0 1 28 0h16a11 11 0 0 1 0 22z';

// `offset` is from the centre, so the outer ones come into view on a tablet.
const CLOUDS = [
  { offset: 20, top: 8, width: 64 },
  { offset: -215, top: '30%', width: 92 },
  { offset: 135, top: '24%', width: 84 },
  { offset: -440, top: '16%', width: 120 },
  { offset: 370, top: '32%', width: 104 },
];
const OUTER_TREES = [
  { offset: -540, bottom: '48%', width: 84 },
  { offset: -450, bottom: '60%', width: 56 },
  { offset: 440, bottom: '48%', width: 92 },
];
const INNER_TREES = [
  { offset: -156, bottom: '70%', width: 44 },
  { offset: 104, bottom: '66%', width: 52 },
];

function Cloud({ offset, top, width }) {
  return (
    <Svg
      viewBox="0 0 76 37"
      width={width}
      height={width / 2}
      style={[styles.centered, { top, marginLeft: offset }]}
    >
      <Path d={CLOUD} fill={colors.card} opacity={0.8} />
    </Svg>
  );
}

function Tree({ offset, bottom, width }) {
  return (
    <Svg
      viewBox="0 0 50 70"
      width={width}
      height={width * 1.4}
      style={[styles.centered, { bottom, marginLeft: offset }]}
    >
      <Path
        d="M25 40v26"
        stroke={colors.trunk}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Circle cx={25} cy={19} r={17} fill={colors.foliage} />
      <Circle cx={14} cy={35} r={13} fill={colors.foliage} />
      <Circle cx={36} cy={35} r={13} fill={colors.foliage} />
    </Svg>
  );
}

/** Fills its parent with sky, clouds and hills. `hasInnerTrees` suits a hero that leaves room. */
export default function Landscape({ hasInnerTrees }) {
  const trees = hasInnerTrees ? [...OUTER_TREES, ...INNER_TREES] : OUTER_TREES;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <GradientFill colors={[colors.sky, colors.skyLight]} />
      {CLOUDS.map(cloud => (
        <Cloud key={cloud.offset} {...cloud} />
      ))}
      <View style={styles.ground}>
        <Svg
          viewBox="0 0 400 96"
          preserveAspectRatio="none"
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          <Path d="M0 28Q70-14 190 26T400 10V96H0z" fill={colors.hillFar} />
          <Path d="M0 62Q130 28 250 50T400 44V96H0z" fill={colors.hillNear} />
        </Svg>
        {trees.map(tree => (
          <Tree key={tree.offset} {...tree} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', overflow: 'hidden' },
  ground: { height: '38%', minHeight: 96 },
  centered: { position: 'absolute', left: '50%' },
});
