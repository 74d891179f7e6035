import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BLANK_MARKER } from '../../config/constants';
import { colors, palettes, sizes, spacing } from '../../config/theme';
import { AppText, Badge, Button, Card, Notice, Row } from '../shared';
import TitleRow from '../TitleRow';

function Mistake({ kind, count, example }) {
  const { t } = useTranslation();
  const { prompt, input, answer } = example;
  return (
    <View style={styles.mistake}>
      <TitleRow note={t('insights.mistakes.count', { count })}>
        <AppText variant="label">
          {t(`insights.mistakeKinds.${kind}.title`)}
        </AppText>
      </TitleRow>
      <AppText
        variant="detail"
        aria-label={prompt.replace(BLANK_MARKER, t('exercise.blank'))}
      >
        {prompt}
      </AppText>
      <Row canWrap gap={spacing.sm}>
        <Badge
          icon="close-circle"
          label={t('insights.mistakes.input', { input })}
          palette={palettes.incorrect}
        />
        <Badge
          icon="check-circle"
          label={t('insights.mistakes.answer', { answer })}
          palette={palettes.correct}
        />
      </Row>
      <Notice
        icon="lightbulb-on"
        message={t(`insights.mistakeKinds.${kind}.tip`)}
        palette={palettes.gold}
      />
    </View>
  );
}

/** `mistakes` is the `commonMistakes` of summarizeWeek. */
export default function MistakesCard({ mistakes }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMistakes = isExpanded ? mistakes : mistakes.slice(0, 1);
  return (
    <Card>
      <TitleRow note={t('insights.week.title')}>
        <AppText role="heading" variant="heading">
          {t('insights.mistakes.title')}
        </AppText>
      </TitleRow>
      {visibleMistakes.map(mistake => (
        <Mistake key={mistake.kind} {...mistake} />
      ))}
      {mistakes.length > 1 && (
        <Button
          isCompact
          variant="outlined"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(
            isExpanded
              ? 'insights.mistakes.showLess'
              : 'insights.mistakes.showMore',
            { hiddenCount: mistakes.length - 1 },
          )}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  mistake: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
});
