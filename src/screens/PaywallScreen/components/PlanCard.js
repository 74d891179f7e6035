import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  RaisedPressable,
  Row,
} from '../../../components/shared';
import { colors, palettes, spacing } from '../../../config/theme';

export default function PlanCard({ product, isSelected, onPress }) {
  const { t } = useTranslation();
  const name = t(`paywall.plans.${product.plan}.name`);
  const renewal = t(`paywall.plans.${product.plan}.renewal`);

  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      label={`${name}, ${product.displayPrice}, ${renewal}`}
      faceColor={isSelected ? palettes.blue.tint : colors.card}
      edgeColor={isSelected ? palettes.blue.fill : colors.border}
      faceStyle={styles.face}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={28}
        color={isSelected ? palettes.blue.fill : colors.textSecondary}
      />
      <View style={styles.texts}>
        <Row canWrap gap={0} style={styles.titles}>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="heading">{product.displayPrice}</AppText>
        </Row>
        <AppText variant="caption" color={palettes.neutral.edge}>
          {renewal}
        </AppText>
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  name: { marginRight: spacing.md },
  texts: { flex: 1 },
  titles: { justifyContent: 'space-between' },
});
