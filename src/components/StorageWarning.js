import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from './shared';
import { palettes } from '../config/theme';
import { selectStorageStatus } from '../state/selectors/storageStatus';

export default function StorageWarning() {
  const { t } = useTranslation();
  return (
    useSelector(selectStorageStatus) === 'writeFailed' && (
      <Notice
        isAnnounced
        icon="content-save-alert"
        message={t('recovery.saveFailed')}
        palette={palettes.incorrect}
      />
    )
  );
}
