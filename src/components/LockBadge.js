import { useTranslation } from 'react-i18next';
import { palettes } from '../config/theme';
import { Badge } from './shared';

/** Marks an item that the subscription state locks. `access` comes from selectAccess. */
export default function LockBadge({ access }) {
  const { t } = useTranslation();
  return (
    <Badge
      icon={access === 'connectionRequired' ? 'wifi-off' : 'lock'}
      label={t(`locks.${access}`)}
      palette={palettes.gold}
    />
  );
}
