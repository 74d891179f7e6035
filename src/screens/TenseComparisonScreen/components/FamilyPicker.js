import { useTranslation } from 'react-i18next';
import FamilyGlyph from '../../../components/FamilyGlyph';
import { Row } from '../../../components/shared';
import { FAMILY_IDS, FAMILY_PALETTES } from '../../../config/tenses';
import { spacing } from '../../../config/theme';
import OptionTile from './OptionTile';

export default function FamilyPicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('comparison.family')} gap={spacing.sm}>
      {FAMILY_IDS.map(familyId => (
        <OptionTile
          key={familyId}
          label={t(`families.${familyId}.title`)}
          isSelected={familyId === value}
          palette={FAMILY_PALETTES[familyId]}
          onPress={() => onChange(familyId)}
        >
          <FamilyGlyph
            familyId={familyId}
            width={54}
            color={FAMILY_PALETTES[familyId].fill}
          />
        </OptionTile>
      ))}
    </Row>
  );
}
