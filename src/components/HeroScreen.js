import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../config/theme';
import useContentColumn from '../hooks/useContentColumn';
import Landscape from './Landscape';
import { Screen } from './shared';

/**
 * A Screen with `hero` standing in the landscape, above `children` and a fixed `footer`. The hero
 * takes spare height.
 */
export default function HeroScreen({
  header,
  hero,
  footer,
  hasColumns,
  hasInnerTrees,
  children,
}) {
  const insets = useSafeAreaInsets();
  const column = useContentColumn(hasColumns);
  return (
    <Screen
      isScrollable={false}
      backgroundColor={colors.sky}
      header={header}
      footer={footer}
    >
      <ScrollView
        bounces={false}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <View style={styles.hero}>
          <Landscape hasInnerTrees={hasInnerTrees} />
          <View style={[column, styles.heroContent]}>{hero}</View>
        </View>
        <View
          style={[styles.sheet, !footer && { paddingBottom: insets.bottom }]}
        >
          <View style={[column, styles.sheetContent]}>{children}</View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, paddingBottom: radii.xl },
  heroContent: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
  sheet: {
    marginTop: -radii.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
  sheetContent: {
    gap: spacing.sm + 2,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
