import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ConfirmDialog from '../../../components/ConfirmDialog';
import DownloadControl from '../../../components/DownloadControl';
import Illustration from '../../../components/Illustration';
import { AppText, IconButton, Row } from '../../../components/shared';
import { colors, palettes, sizes, spacing } from '../../../config/theme';
import { downloadPack, removePack } from '../../../state/packThunks';
import { selectIsOnline } from '../../../state/selectors/network';
import { selectPackDownload } from '../../../state/selectors/packs';
import { formatMegabytes } from '../../../utils/fileSize';

function getStatusKey({ status, isInstalled, hasUpdate }) {
  if (status === 'downloading') {
    return 'download.downloading';
  }
  if (hasUpdate) {
    return 'downloads.hasUpdate';
  }
  return isInstalled ? 'downloads.installed' : 'downloads.notInstalled';
}

function RemoveButton({ tenseId, name }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval() {
    setIsConfirming(false);
    dispatch(removePack(tenseId));
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={`${t('downloads.remove.action')}: ${name}`}
        color={palettes.neutral.edge}
        backgroundColor={palettes.neutral.tint}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('downloads.remove.title', { tense: name })}
          message={t('downloads.remove.message')}
          cancel={{
            label: t('downloads.remove.cancel'),
            icon: 'check',
            onPress: () => setIsConfirming(false),
          }}
          confirm={{
            label: t('downloads.remove.action'),
            icon: 'delete',
            onPress: confirmRemoval,
          }}
        />
      )}
    </>
  );
}

export default function PackRow({ tense }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const download = useSelector(state => selectPackDownload(state, tense.id));
  const { status, isInstalled, sizeBytes } = download;
  const name = t(`tenses.${tense.id}`);
  const details = [
    t(getStatusKey(download)),
    sizeBytes && formatMegabytes(sizeBytes),
  ];

  return (
    <View testID={`pack-${tense.id}`} style={styles.row}>
      <Row style={styles.summary}>
        <Illustration name={tense.illustration} size={36} />
        <View style={styles.texts}>
          <AppText variant="label">{name}</AppText>
          <AppText
            variant="caption"
            color={isInstalled ? palettes.correct.edge : colors.textSecondary}
          >
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {isInstalled && status !== 'downloading' && (
          <RemoveButton tenseId={tense.id} name={name} />
        )}
        {isOnline && status === 'notDownloaded' && (
          <IconButton
            icon="download"
            label={`${t('download.start')}: ${name}`}
            color={tense.palette.edge}
            backgroundColor={tense.palette.tint}
            onPress={() => dispatch(downloadPack(tense.id))}
          />
        )}
      </Row>
      {isOnline && status !== 'notDownloaded' && (
        <DownloadControl tenseId={tense.id} variant="outlined" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  summary: { minHeight: sizes.touchTarget },
  texts: { flex: 1 },
});
