import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Mascot from '../../../components/Mascot';
import { AppText, Card, Icon, Row } from '../../../components/shared';
import { MASTERY_SCORE } from '../../../config/constants';
import { colors, palettes, spacing } from '../../../config/theme';
import { selectTenseProgress } from '../../../state/selectors/progress';
import { getTenseState, hasMasteryScore } from '../../../utils/mastery';

function ChecklistItem({ label, isDone }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}, ${t(isDone ? 'mastery.done' : 'mastery.notDone')}`}
      gap={spacing.sm}
    >
      <Icon
        name={isDone ? 'check-circle' : 'circle-outline'}
        color={isDone ? palettes.correct.fill : colors.textSecondary}
      />
      <AppText variant="detail" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

export default function MasteryChecklist({ tenseId }) {
  const { t } = useTranslation();
  const progress = useSelector(state => selectTenseProgress(state, tenseId));
  const isMastered = getTenseState(progress) === 'mastered';
  return (
    <Row gap={spacing.xs} style={styles.container}>
      <Mascot
        pose={isMastered ? 'cheer' : 'wave'}
        width="30%"
        style={styles.mascot}
      />
      <Card style={styles.card}>
        <AppText role="heading" variant="label" color={palettes.gold.edge}>
          {t(isMastered ? 'mastery.achieved' : 'mastery.goal')}
        </AppText>
        <ChecklistItem
          label={t('mastery.finishLesson')}
          isDone={progress.lessonCompleted}
        />
        <ChecklistItem
          label={t('mastery.reachScore', { score: MASTERY_SCORE })}
          isDone={hasMasteryScore(progress)}
        />
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', marginTop: spacing.md },
  mascot: { maxWidth: 120 },
  card: {
    flex: 1,
    gap: spacing.sm,
    backgroundColor: palettes.gold.tint,
    borderColor: colors.spokenWord,
  },
  label: { flex: 1 },
});
