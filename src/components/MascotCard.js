import { StyleSheet } from 'react-native';
import { colors, contentColumn, spacing } from '../config/theme';
import useIsWideLayout from '../hooks/useIsWideLayout';
import Mascot from './Mascot';
import { Card, Row } from './shared';

/** The mascot beside a card of `children`, for the hero of a HeroScreen. */
export default function MascotCard({ pose, children }) {
  const isWide = useIsWideLayout();
  return (
    <Row gap={spacing.sm} style={styles.row}>
      <Mascot
        pose={pose}
        width={isWide ? 160 : '27%'}
        style={!isWide && styles.mascot}
      />
      <Card style={styles.card}>{children}</Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    ...contentColumn,
    alignItems: 'flex-end',
    paddingHorizontal: 0,
    paddingTop: spacing.sm,
  },
  mascot: { maxWidth: 112 },
  card: {
    flex: 1,
    gap: spacing.xs,
    marginBottom: spacing.lg,
    padding: spacing.md,
    borderColor: colors.card,
  },
});
