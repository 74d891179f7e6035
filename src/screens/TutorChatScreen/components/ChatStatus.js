import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Notice } from '../../../components/shared';
import { contentColumn, palettes, spacing } from '../../../config/theme';
import { selectIsOnline } from '../../../state/selectors/network';
import { selectRemainingCount } from '../../../state/selectors/tutor';

const LOW_REMAINING_COUNT = 3;

/** The offline banner, or else the number of questions left. */
export default function ChatStatus() {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const count = useSelector(selectRemainingCount);

  if (!isOnline) {
    return (
      <View style={styles.status}>
        <Notice
          isAnnounced
          icon="wifi-off"
          message={t('tutor.offline')}
          palette={palettes.gold}
        />
      </View>
    );
  }
  return (
    <View style={[styles.status, styles.quota]}>
      {count !== null && (
        <Badge
          label={t('tutor.remaining', { count })}
          palette={count > LOW_REMAINING_COUNT ? palettes.blue : palettes.gold}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { ...contentColumn, paddingBottom: spacing.sm },
  // The height is reserved, so that the messages do not move when the count arrives.
  quota: { minHeight: 36, alignItems: 'center' },
});
