import { StyleSheet } from 'react-native';
import useServices from '../../hooks/useServices';

const TOP = { x: 0.5, y: 0 };
const BOTTOM = { x: 0.5, y: 1 };

/** Fills its parent with a linear gradient, by default from top to bottom. */
export default function GradientFill({ colors, start = TOP, end = BOTTOM }) {
  const { Gradient } = useServices();
  return (
    <Gradient
      colors={colors}
      start={start}
      end={end}
      style={StyleSheet.absoluteFill}
    />
  );
}
