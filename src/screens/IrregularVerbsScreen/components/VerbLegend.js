import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Icon, Row } from '../../../components/shared';
import { colors, palettes, spacing } from '../../../config/theme';

export const FORM_PALETTES = {
  base: palettes.neutral,
  past: palettes.blue,
  pastParticiple: palettes.orange,
};

/** Says what the star does, and names the three forms in the colours of the rows. */
export default function VerbLegend() {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <Row gap={spacing.xs}>
        <Icon name="star" color={colors.star} />
        <AppText
          variant="detail"
          color={colors.textSecondary}
          style={styles.hint}
        >
          {t('verbs.introduction')}
        </AppText>
      </Row>
      <Row canWrap gap={spacing.xs}>
        {Object.entries(FORM_PALETTES).map(([form, palette]) => (
          <Badge
            key={form}
            label={t(`verbs.forms.${form}`)}
            palette={palette}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.sm },
  hint: { flex: 1 },
});
