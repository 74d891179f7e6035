import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { getTense, TIMES } from '../../config/tenses';
import { colors } from '../../config/theme';
import Illustration from '../Illustration';
import Mascot from '../Mascot';
import { AppText, Row } from '../shared';
import {
  AXIS_Y,
  createArrowPath,
  createFlagPath,
  createWavePath,
  HEIGHT,
  NOW_X,
  TIMELINES,
  WIDTH,
} from './geometry';

const ILLUSTRATION_WIDTH = 34;
const MASCOT_WIDTH = 60;
const BESIDE_MASCOT_X = NOW_X + 48;

const toPercentage = length => `${(length / WIDTH) * 100}%`;

const centerAt = (x, width) => ({ left: toPercentage(x - width / 2) });

function Marks({ tenseId, color, hasMascot }) {
  const { dots = [], wave, arrow, marker } = TIMELINES[tenseId];
  const hasFlag = marker !== undefined && !(hasMascot && marker === NOW_X);
  return (
    <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%">
      <G
        fill="none"
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={`M4 ${AXIS_Y}H315m-9-8l9 8l-9 8`}
          stroke={colors.timelineAxis}
        />
        {wave && <Path d={createWavePath(wave)} stroke={color} />}
        {arrow && (
          <Path d={createArrowPath(arrow)} stroke={color} strokeWidth={3.5} />
        )}
        {hasFlag && (
          <Path d={createFlagPath(marker)} stroke={color} fill={color} />
        )}
        {dots.map(x => (
          <Circle key={x} cx={x} cy={AXIS_Y} r={9} fill={color} />
        ))}
        <Circle
          cx={NOW_X}
          cy={AXIS_Y}
          r={7.5}
          fill={colors.card}
          stroke={colors.text}
        />
      </G>
    </Svg>
  );
}

/** The picture of when a tense's action happens. `illustration` overrides the tense's own. */
function Timeline({ tenseId, illustration, hasMascot = true }) {
  const { t } = useTranslation();
  const tense = getTense(tenseId);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`timelines.${tenseId}`)}
      style={styles.container}
    >
      <View style={styles.picture}>
        <Marks
          tenseId={tenseId}
          color={tense.palette.fill}
          hasMascot={hasMascot}
        />
        {TIMELINES[tenseId].illustrations.map(x => (
          <Illustration
            key={x}
            name={illustration ?? tense.illustration}
            size={toPercentage(ILLUSTRATION_WIDTH)}
            style={[
              styles.illustration,
              centerAt(
                hasMascot && x === NOW_X ? BESIDE_MASCOT_X : x,
                ILLUSTRATION_WIDTH,
              ),
            ]}
          />
        ))}
        {hasMascot && (
          <Mascot
            width={toPercentage(MASCOT_WIDTH)}
            style={[styles.mascot, centerAt(NOW_X, MASCOT_WIDTH)]}
          />
        )}
      </View>
      <Row gap={0}>
        {TIMES.map(time => (
          <AppText
            key={time}
            variant="caption"
            color={
              time === tense.time ? tense.palette.edge : colors.textSecondary
            }
            style={styles.label}
          >
            {t(`times.${time}`)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  picture: { aspectRatio: WIDTH / HEIGHT },
  illustration: { position: 'absolute', bottom: '30%' },
  mascot: { position: 'absolute', top: 0 },
  label: { flex: 1, textAlign: 'center' },
});

export default memo(Timeline);
