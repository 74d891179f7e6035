import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, palettes, radii, spacing } from '../../config/theme';
import { AppText, Card } from '../shared';
import TitleRow from '../TitleRow';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 72;
// Seven columns share the width, so their text grows less than the content's.
const MAX_CHART_FONT_SCALE = 1.3;

function ChartLabel({ isToday, children }) {
  return (
    <AppText
      variant="caption"
      color={isToday ? palettes.blue.edge : colors.textSecondary}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}

function DayColumn({ date, answerCount, maxCount, isToday }) {
  const { t } = useTranslation();
  const weekdayIndex = dayjs(date).day();
  const dayName = t(
    isToday ? 'insights.today' : `insights.weekdays.${weekdayIndex}`,
  );
  const height = Math.max(
    (answerCount / maxCount) * MAX_BAR_HEIGHT,
    MIN_BAR_HEIGHT,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${dayName}: ${t('insights.questionCount', { count: answerCount })}`}
      style={styles.column}
    >
      {answerCount > 0 && (
        <ChartLabel isToday={isToday}>{answerCount}</ChartLabel>
      )}
      <View style={[styles.bar, isToday && styles.todayBar, { height }]} />
      <ChartLabel isToday={isToday}>
        {t(`insights.weekdayInitials.${weekdayIndex}`)}
      </ChartLabel>
    </View>
  );
}

/** `week` is the return value of summarizeWeek. */
export default function ActivityCard({ week, today }) {
  const { t } = useTranslation();
  const { dailyCounts, answerCount, correctCount } = week;
  const maxCount = Math.max(1, ...dailyCounts.map(day => day.answerCount));
  const totals =
    answerCount === 0
      ? t('insights.week.noPractice')
      : t('insights.week.totals', {
          questions: t('insights.questionCount', { count: answerCount }),
          percent: Math.floor((100 * correctCount) / answerCount),
        });

  return (
    <Card>
      <TitleRow note={totals}>
        <AppText role="heading" variant="heading">
          {t('insights.week.title')}
        </AppText>
      </TitleRow>
      <View style={styles.chart}>
        {dailyCounts.map(day => (
          <DayColumn
            key={day.date}
            {...day}
            maxCount={maxCount}
            isToday={day.date === today}
          />
        ))}
      </View>
      {answerCount === 0 && (
        <AppText variant="detail" color={colors.textSecondary}>
          {t('insights.week.restartHint')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '66%',
    maxWidth: 44,
    borderRadius: radii.sm,
    backgroundColor: colors.sky,
  },
  todayBar: { backgroundColor: palettes.blue.fill },
});
