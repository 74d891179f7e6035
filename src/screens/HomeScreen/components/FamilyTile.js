import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import FamilyGlyph from '../../../components/FamilyGlyph';
import FamilyGradient from '../../../components/FamilyGradient';
import { AppText, RaisedPressable, Row } from '../../../components/shared';
import { FAMILY_PALETTES, getFamilyTenses } from '../../../config/tenses';
import { colors, radii, spacing } from '../../../config/theme';
import useIsWideLayout from '../../../hooks/useIsWideLayout';
import { selectMasteredTenseIds } from '../../../state/selectors/progress';

export default function FamilyTile({ familyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const masteredTenseIds = useSelector(selectMasteredTenseIds);
  const isWide = useIsWideLayout();
  const palette = FAMILY_PALETTES[familyId];
  const title = t(`families.${familyId}.title`);
  const masteryFlags = getFamilyTenses(familyId).map(tense =>
    masteredTenseIds.includes(tense.id),
  );
  const masteredCount = masteryFlags.filter(Boolean).length;

  return (
    <RaisedPressable
      label={t('home.familyTile', { title, masteredCount })}
      faceColor={palette.fill}
      edgeColor={palette.edge}
      style={styles.tile}
      faceStyle={[styles.face, isWide && styles.wideFace]}
      onPress={() => navigation.navigate('TenseList', { familyId })}
    >
      <FamilyGradient familyId={familyId} />
      <FamilyGlyph familyId={familyId} width={isWide ? 150 : 92} />
      <View style={styles.footer}>
        <AppText
          variant={isWide ? 'title' : 'heading'}
          color={colors.textOnFill}
          style={!isWide && styles.title}
        >
          {title.replace(' ', '\n')}
        </AppText>
        <Row gap={spacing.xs}>
          {masteryFlags.map((isMastered, index) => (
            <View
              key={index}
              style={[styles.segment, isMastered && styles.masteredSegment]}
            />
          ))}
        </Row>
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    minHeight: 136,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 0,
    overflow: 'hidden',
  },
  wideFace: { minHeight: 210, padding: spacing.xl },
  footer: { gap: spacing.xs + 2 },
  title: { lineHeight: 24 },
  segment: {
    flex: 1,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.trackOnFill,
  },
  masteredSegment: { backgroundColor: colors.spokenWord },
});
