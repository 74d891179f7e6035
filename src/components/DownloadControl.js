import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getTense } from '../config/tenses';
import { palettes, sizes, spacing } from '../config/theme';
import { downloadPack } from '../state/packThunks';
import { selectIsOnline } from '../state/selectors/network';
import { selectPackDownload } from '../state/selectors/packs';
import OfflineDownloadNotice from './OfflineDownloadNotice';
import { AppText, Button, Notice, ProgressBar } from './shared';

function DownloadProgress({ progress, palette }) {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <AppText variant="caption" color={palette.edge}>
        {t('download.progress', { percent: Math.round(progress * 100) })}
      </AppText>
      <ProgressBar
        label={t('download.downloading')}
        fraction={progress}
        color={palette.fill}
      />
    </View>
  );
}

function getActionKey({ error, isInstalled }) {
  if (error) {
    return 'common.tryAgain';
  }
  return isInstalled ? 'download.update' : 'download.start';
}

/** The download or update of one pack, in each state. Renders nothing for a current pack. */
export default function DownloadControl({ tenseId, variant = 'filled' }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const download = useSelector(state => selectPackDownload(state, tenseId));
  const { palette } = getTense(tenseId);

  if (download.status === 'downloading') {
    return <DownloadProgress progress={download.progress} palette={palette} />;
  }
  if (download.isInstalled && !(download.hasUpdate && isOnline)) {
    return null;
  }
  if (!isOnline) {
    return <OfflineDownloadNotice />;
  }
  const label = t(getActionKey(download));
  return (
    <>
      {download.error && (
        <Notice
          isAnnounced
          icon="alert-circle"
          message={t(`download.errors.${download.error}`)}
          palette={palettes.incorrect}
        />
      )}
      <Button
        label={label}
        aria-label={`${label}: ${t(`tenses.${tenseId}`)}`}
        icon={download.error ? 'refresh' : 'download'}
        variant={download.isInstalled ? 'outlined' : variant}
        palette={palette}
        onPress={() => dispatch(downloadPack(tenseId))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: sizes.button + sizes.edge,
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
