import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import Mascot from '../Mascot';
import { AppText, Row } from '../shared';

// Below this window height at the default text size, the keypad needs the space.
const MIN_STACKED_HEIGHT = 760;

export default function GateGreeting({ pose, message }) {
  const { height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_STACKED_HEIGHT) {
    return (
      <Row style={styles.row}>
        <Mascot pose={pose} width={68} />
        <AppText variant="detail" style={styles.rowMessage}>
          {message}
        </AppText>
      </Row>
    );
  }
  return (
    <View style={styles.stack}>
      <Mascot pose={pose} width={132} />
      <AppText style={styles.stackMessage}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  rowMessage: { flex: 1 },
  stack: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  stackMessage: { textAlign: 'center' },
});
