import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../config/theme';

const FLAG = 'M80 38V6l17 8l-17 8';

const STROKES = {
  simple: [{ d: 'M22 24h.1M50 24h.1M78 24h.1', strokeWidth: 18 }],
  continuous: [{ d: 'M8 28q10-26 21-4t21 0t21 0t21-4' }],
  perfect: [
    { d: 'M13 28h.1', strokeWidth: 15 },
    { d: 'M15 24Q38-6 64 28m-12-1l13 2l2-13' },
    { d: FLAG },
  ],
  perfectContinuous: [{ d: 'M6 28q8-22 16-4t16 0t16 0t16-2' }, { d: FLAG }],
};

/** The timeline symbol of a tense family. */
export default function FamilyGlyph({
  familyId,
  width = 100,
  color = colors.textOnFill,
}) {
  return (
    <View aria-hidden>
      <Svg viewBox="0 0 102 46" width={width} height={width * 0.45}>
        <G
          fill="none"
          stroke={color}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M3 42h94" opacity={0.5} />
          {STROKES[familyId].map(stroke => (
            <Path key={stroke.d} {...stroke} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
