import { FAMILY_PALETTES } from '../config/tenses';
import { GradientFill } from './shared';

// The lighter colour stays in the top right corner, away from white text.
const START = { x: 1, y: 0 };
const END = { x: 0.55, y: 0.6 };

export default function FamilyGradient({ familyId }) {
  const { gradientStart, fill } = FAMILY_PALETTES[familyId];
  return (
    <GradientFill colors={[gradientStart, fill]} start={START} end={END} />
  );
}
