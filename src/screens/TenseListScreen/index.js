import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FamilyGlyph from '../../components/FamilyGlyph';
import FamilyGradient from '../../components/FamilyGradient';
import {
  AppText,
  Columns,
  Row,
  Screen,
  ScreenHeader,
} from '../../components/shared';
import { FAMILY_PALETTES, getFamilyTenses } from '../../config/tenses';
import { colors, radii, spacing } from '../../config/theme';
import useContentColumn from '../../hooks/useContentColumn';
import useIsWideLayout from '../../hooks/useIsWideLayout';
import TenseCard from './components/TenseCard';

export default function TenseListScreen({ route }) {
  const { familyId } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWide = useIsWideLayout();
  const column = useContentColumn(true);
  const backgroundColor = FAMILY_PALETTES[familyId].fill;

  const header = (
    <View style={[styles.header, { backgroundColor, paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <FamilyGradient familyId={familyId} />
      <ScreenHeader
        title={t(`families.${familyId}.title`)}
        color={colors.textOnFill}
      />
      <Row style={[column, styles.summary]}>
        <AppText
          variant={isWide ? 'screenTitle' : 'screenSubtitle'}
          color={colors.textOnFill}
          style={styles.description}
        >
          {t(`families.${familyId}.description`)}
        </AppText>
        <FamilyGlyph familyId={familyId} width={isWide ? 180 : 100} />
      </Row>
    </View>
  );

  return (
    <Screen
      hasColumns
      hasTopInset={false}
      header={header}
      contentStyle={[styles.content, isWide && styles.wideContent]}
    >
      <Columns>
        {getFamilyTenses(familyId).map(tense => (
          <TenseCard key={tense.id} tense={tense} />
        ))}
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
    overflow: 'hidden',
  },
  summary: { paddingBottom: spacing.lg },
  description: { flex: 1 },
  wideContent: { justifyContent: 'center' },
  content: { paddingTop: spacing.lg },
});
