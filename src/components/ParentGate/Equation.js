import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palettes, radii, sizes, spacing } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import { AppText, Card } from '../shared';

export default function Equation({ question, digits, isAfterMiss }) {
  const { t } = useTranslation();
  const palette = isAfterMiss ? palettes.incorrect : palettes.blue;
  useAnnouncement(digits);

  return (
    <Card style={styles.card}>
      <AppText
        role="heading"
        variant="display"
        aria-label={t('gate.question', question)}
      >
        {`${question.multiplicand} × ${question.multiplier} =`}
      </AppText>
      <View
        style={[
          styles.answer,
          { backgroundColor: palette.tint, borderColor: palette.fill },
        ]}
      >
        <AppText testID="gate-answer" variant="display" color={palette.edge}>
          {digits || '?'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
  answer: {
    minWidth: 88,
    alignItems: 'center',
    borderWidth: sizes.border,
    borderRadius: radii.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
