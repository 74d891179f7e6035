import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import usePack from '../hooks/usePack';
import { selectIsOnline } from '../state/selectors/network';
import DownloadControl from './DownloadControl';
import { Screen, Skeleton } from './shared';
import StatusMessage from './StatusMessage';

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
  const { t } = useTranslation();
  const { pack, isInstalled } = usePack(tenseId);
  const isOnline = useSelector(selectIsOnline);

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
    <Screen header={header} footer={<DownloadControl tenseId={tenseId} />}>
      <StatusMessage
        pose={isOnline ? 'wave' : 'offline'}
        title={t(isOnline ? 'download.title' : 'download.offlineTitle')}
        message={downloadMessage ?? t('download.message')}
      />
    </Screen>
  );
}
