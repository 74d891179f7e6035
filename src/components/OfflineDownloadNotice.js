import { useTranslation } from 'react-i18next';
import { palettes } from '../config/theme';
import { Notice } from './shared';

export default function OfflineDownloadNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      icon="wifi-off"
      message={t('download.offline')}
      palette={palettes.neutral}
    />
  );
}
