import { useTranslation } from 'react-i18next';
import { palettes } from '../config/theme';
import { Badge } from './shared';

const APPEARANCES = {
  notStarted: { icon: 'flag-outline', palette: palettes.neutral },
  practising: { icon: 'pencil', palette: palettes.orange },
  mastered: { icon: 'check-decagram', palette: palettes.correct },
};

export default function TenseStateBadge({ tenseState }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`tenseStates.${tenseState}`)}
      {...APPEARANCES[tenseState]}
    />
  );
}
