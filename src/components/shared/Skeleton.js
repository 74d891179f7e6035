import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palettes, radii, spacing } from '../../config/theme';

/** Placeholder blocks of the given `heights`, shown while content loads. */
export default function Skeleton({ heights }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  block: { borderRadius: radii.lg, backgroundColor: palettes.neutral.tint },
});
