import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Row } from '../../../components/shared';
import TenseStateBadge from '../../../components/TenseStateBadge';
import { LEVELS, QUESTIONS_PER_ATTEMPT } from '../../../config/constants';
import { colors, palettes, radii, spacing } from '../../../config/theme';
import useToday from '../../../hooks/useToday';
import { selectTenseProgress } from '../../../state/selectors/progress';
import { getLocalDate } from '../../../utils/calendar';
import { getBestScore, getTenseState } from '../../../utils/mastery';

function Figure({ label, value, spokenValue = value, color }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenValue}`}
      style={styles.figure}
    >
      <AppText variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
      <AppText variant="label" color={color}>
        {value}
      </AppText>
    </View>
  );
}

function BestScore({ level, score }) {
  const { t } = useTranslation();
  const label = t(`levels.names.${level}`);
  return score === null ? (
    <Figure label={label} value="–" spokenValue={t('parentCorner.noScore')} />
  ) : (
    <Figure label={label} value={`${score}/${QUESTIONS_PER_ATTEMPT}`} />
  );
}

function PracticeDetails({ progress }) {
  const { t } = useTranslation();
  const { lessonCompleted, attemptCount, lastPractisedAt } = progress;
  const date =
    useToday() === getLocalDate(lastPractisedAt)
      ? t('parentCorner.today')
      : dayjs(lastPractisedAt).format(t('parentCorner.dateFormat'));

  return (
    <>
      <Row canWrap gap={spacing.xs}>
        <Figure
          label={t('parentCorner.lesson')}
          value={lessonCompleted ? t('parentCorner.lessonDone') : '–'}
          spokenValue={t(lessonCompleted ? 'mastery.done' : 'mastery.notDone')}
          color={lessonCompleted ? palettes.correct.edge : colors.text}
        />
        {LEVELS.map(level => (
          <BestScore
            key={level}
            level={level}
            score={getBestScore(progress, level)}
          />
        ))}
      </Row>
      <AppText variant="caption" color={colors.textSecondary}>
        {t('parentCorner.activity', { attemptCount, date })}
      </AppText>
    </>
  );
}

export default function TenseProgressRow({ tense }) {
  const { t } = useTranslation();
  const progress = useSelector(state => selectTenseProgress(state, tense.id));
  const tenseState = getTenseState(progress);

  return (
    <View testID={`progress-${tense.id}`} style={styles.row}>
      <Row canWrap gap={spacing.sm}>
        <Row gap={spacing.sm} style={styles.title}>
          <View style={[styles.dot, { backgroundColor: tense.palette.fill }]} />
          <AppText variant="label" style={styles.name}>
            {t(`tenses.${tense.id}`)}
          </AppText>
        </Row>
        <TenseStateBadge tenseState={tenseState} />
      </Row>
      {tenseState !== 'notStarted' && <PracticeDetails progress={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  title: { flex: 1, minWidth: '56%' },
  name: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  figure: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
});
