import { StyleSheet, View } from 'react-native';
import Mascot from '../../../components/Mascot';
import { Card, Row } from '../../../components/shared';
import { spacing } from '../../../config/theme';

const MASCOT_WIDTH = 40;

/** A speech bubble on the tutor's side. Without a `pose`, the mascot's space stays empty. */
export default function TutorBubble({ pose, style, ...cardProps }) {
  return (
    <Row gap={spacing.xs} style={styles.row}>
      <View style={styles.mascot}>
        {pose && <Mascot pose={pose} width={MASCOT_WIDTH} />}
      </View>
      <Card style={[styles.bubble, style]} {...cardProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  mascot: { width: MASCOT_WIDTH },
  bubble: {
    flexShrink: 1,
    gap: 0,
    padding: spacing.md,
    borderBottomLeftRadius: spacing.xs,
  },
});
