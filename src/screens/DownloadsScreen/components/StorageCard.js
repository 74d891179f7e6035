import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import OfflineDownloadNotice from '../../../components/OfflineDownloadNotice';
import {
  AppText,
  Button,
  Card,
  Notice,
  ProgressBar,
} from '../../../components/shared';
import { TENSE_IDS } from '../../../config/tenses';
import { colors, palettes } from '../../../config/theme';
import { downloadPack } from '../../../state/packThunks';
import {
  selectDownloadableTenseIds,
  selectInstalledPackCount,
  selectStorageUsedBytes,
} from '../../../state/selectors/downloads';
import { selectIsOnline } from '../../../state/selectors/network';
import { formatMegabytes } from '../../../utils/fileSize';

function DownloadAll({ hasEveryPack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const tenseIds = useSelector(selectDownloadableTenseIds, shallowEqual);

  if (hasEveryPack && tenseIds.length === 0) {
    return (
      <Notice
        icon="check-circle"
        message={t('downloads.complete')}
        palette={palettes.correct}
      />
    );
  }
  if (!isOnline) {
    return <OfflineDownloadNotice />;
  }
  return (
    <Button
      icon="download-multiple"
      label={t(hasEveryPack ? 'downloads.updateAll' : 'downloads.downloadAll')}
      isLoading={tenseIds.length === 0}
      onPress={() => tenseIds.forEach(id => dispatch(downloadPack(id)))}
    />
  );
}

export default function StorageCard() {
  const { t } = useTranslation();
  const size = formatMegabytes(useSelector(selectStorageUsedBytes));
  const packCount = useSelector(selectInstalledPackCount);
  const summary = t('downloads.summary', { packCount });

  return (
    <Card>
      <AppText role="heading" variant="title">
        {t('downloads.storageUsed', { size })}
      </AppText>
      <ProgressBar
        label={summary}
        fraction={packCount / TENSE_IDS.length}
        color={palettes.blue.fill}
      />
      <AppText variant="detail" color={colors.textSecondary}>
        {summary}
      </AppText>
      <DownloadAll hasEveryPack={packCount === TENSE_IDS.length} />
    </Card>
  );
}
