import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { colors, palettes, radii, spacing } from '../../config/theme';
import { findAnswerDifference } from '../../utils/answerDifference';
import { AppText, Icon, Row } from '../shared';

/** The typed answer beside the closest accepted one, with the differing letters marked. */
export default function AnswerDifference({ input, answers }) {
  const { t } = useTranslation();
  const { prefix, actual, expected, suffix } = findAnswerDifference(
    input,
    answers,
  );
  return (
    <Row
      accessible
      canWrap
      role="group"
      aria-label={t('exercise.difference', {
        actual: prefix + actual + suffix,
        expected: prefix + expected + suffix,
      })}
      gap={spacing.sm}
      style={styles.container}
    >
      <AppText variant="label" style={styles.text}>
        {prefix}
        <Text testID="difference-actual" style={styles.actual}>
          {actual}
        </Text>
        {suffix}
      </AppText>
      <Icon name="arrow-right" size={20} color={colors.textSecondary} />
      <AppText variant="label" style={styles.text}>
        {prefix}
        <Text testID="difference-expected" style={styles.expected}>
          {expected}
        </Text>
        {suffix}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    backgroundColor: colors.card,
    borderRadius: radii.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { maxWidth: '100%' },
  actual: {
    color: palettes.incorrect.edge,
    backgroundColor: palettes.incorrect.tint,
    textDecorationLine: 'line-through',
  },
  expected: {
    color: palettes.correct.edge,
    backgroundColor: colors.spokenWord,
    textDecorationLine: 'underline',
  },
});
