import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getTense } from '../config/tenses';
import usePack from '../hooks/usePack';
import { selectIsOnline } from '../state/selectors/network';
import { selectPackDownload } from '../state/selectors/packs';
import DownloadControl from './DownloadControl';
import { Screen, Skeleton } from './shared';
import StatusScreen from './StatusScreen';

const POSES = { notDownloaded: 'wave', downloading: 'cheer', failed: 'think' };

function DownloadScreen({ tenseId, header, message }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const status = useSelector(
    state => selectPackDownload(state, tenseId).status,
  );
  const titleKey =
    status === 'downloading' ? 'download.downloadingTitle' : 'download.title';
  const statusProps = isOnline
    ? {
        pose: POSES[status],
        illustration: getTense(tenseId).illustration,
        title: t(titleKey),
        message: message ?? t('download.message'),
      }
    : {
        pose: 'offline',
        title: t('download.offlineTitle'),
        message: t('download.offlineMessage'),
      };
  return (
    <StatusScreen
      header={header}
      footer={<DownloadControl tenseId={tenseId} />}
      {...statusProps}
    />
  );
}

/**
 * Renders `children(pack)` once the pack is loaded. Until then it is a whole screen with
 * `header`, showing a skeleton or offering the download.
 */
export default function PackLoader({
  tenseId,
  header,
  downloadMessage,
  children,
}) {
  const { pack, isInstalled } = usePack(tenseId);

  if (pack) {
    return children(pack);
  }
  if (isInstalled) {
    return (
      <Screen header={header}>
        <Skeleton heights={[240, 76, 76, 76]} />
      </Screen>
    );
  }
  return (
    <DownloadScreen
      tenseId={tenseId}
      header={header}
      message={downloadMessage}
    />
  );
}
