import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FamilyGlyph from '../../../components/FamilyGlyph';
import { AppText, TwoColumnGrid } from '../../../components/shared';
import { FAMILY_IDS, FAMILY_PALETTES } from '../../../config/tenses';
import { spacing } from '../../../config/theme';
import OptionTile from './OptionTile';

function FamilyOption({ familyId, ...tileProps }) {
  const { t } = useTranslation();
  const palette = FAMILY_PALETTES[familyId];
  const title = t(`families.${familyId}.title`);
  return (
    <OptionTile
      label={title}
      palette={palette}
      faceStyle={styles.face}
      {...tileProps}
    >
      <FamilyGlyph familyId={familyId} width={38} color={palette.fill} />
      <AppText variant="caption" color={palette.edge} style={styles.title}>
        {title.replace(' ', '\n')}
      </AppText>
    </OptionTile>
  );
}

export default function FamilyPicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('comparison.family')}>
      <TwoColumnGrid>
        {FAMILY_IDS.map(familyId => (
          <FamilyOption
            key={familyId}
            familyId={familyId}
            isSelected={familyId === value}
            onPress={() => onChange(familyId)}
          />
        ))}
      </TwoColumnGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.xs + 2,
    paddingLeft: spacing.sm,
  },
  title: { lineHeight: 17 },
});
