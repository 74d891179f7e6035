import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, radii, spacing } from '../config/theme';
import Landscape from './Landscape';
import { Screen } from './shared';

/** A screen with `hero` standing in the landscape, above `children`. The hero takes spare height. */
export default function HeroScreen({ hero, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen isScrollable={false} backgroundColor={colors.sky}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <Landscape />
          <View style={styles.heroContent}>{hero}</View>
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.sheetContent}>{children}</View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, paddingBottom: radii.xl },
  heroContent: {
    ...contentColumn,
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
    ...contentColumn,
    gap: spacing.sm + 2,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
