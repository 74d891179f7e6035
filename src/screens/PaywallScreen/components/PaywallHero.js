import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Mascot from '../../../components/Mascot';
import {
  AppText,
  Badge,
  GradientFill,
  Icon,
  Row,
} from '../../../components/shared';
import { colors, palettes, radii, spacing } from '../../../config/theme';

const BENEFITS = [
  { key: 'tenses', icon: 'book-open-variant', palette: palettes.blue },
  { key: 'tutor', icon: 'chat-question', palette: palettes.purple },
  { key: 'privacy', icon: 'shield-check', palette: palettes.teal },
];

/** `summary` comes from useSubscriptionSummary. */
export default function PaywallHero({ summary }) {
  const { t } = useTranslation();
  return (
    <View style={styles.hero}>
      <GradientFill colors={[colors.sky, colors.skyLight]} />
      <Row>
        <View style={styles.titles}>
          <Badge
            icon={summary.icon}
            label={summary.label}
            palette={{ ...summary.palette, tint: colors.card }}
          />
          <AppText role="heading" variant="heading">
            {t('paywall.headline')}
          </AppText>
        </View>
        <Mascot pose="cheer" width={76} />
      </Row>
      {BENEFITS.map(({ key, icon, palette }) => (
        <Row key={key} gap={spacing.sm}>
          <Icon name={icon} size={22} color={palette.fill} />
          <AppText variant="detail" style={styles.benefit}>
            {t(`paywall.benefits.${key}`)}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.xs + 2,
    padding: spacing.lg,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  titles: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  benefit: { flex: 1 },
});
