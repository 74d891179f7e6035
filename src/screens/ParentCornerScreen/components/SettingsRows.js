import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { Icon } from '../../../components/shared';
import { colors, palettes, radii, spacing } from '../../../config/theme';
import useSubscriptionSummary from '../../../hooks/useSubscriptionSummary';
import { selectStorageUsedBytes } from '../../../state/selectors/downloads';
import { selectSettings } from '../../../state/selectors/settings';
import { soundEnabledChanged } from '../../../state/settingsSlice';
import { formatMegabytes } from '../../../utils/fileSize';

/** Decorative: the whole row is the switch. */
function SwitchIndicator({ isOn }) {
  const color = isOn ? palettes.correct.fill : palettes.neutral.fill;
  return (
    <View
      style={[styles.track, isOn && styles.onTrack, { backgroundColor: color }]}
    >
      <View style={styles.thumb}>
        <Icon name={isOn ? 'check-bold' : 'close'} size={16} color={color} />
      </View>
    </View>
  );
}

export default function SettingsRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { isSoundEnabled } = useSelector(selectSettings);
  const storageUsedBytes = useSelector(selectStorageUsedBytes);
  const subscription = useSubscriptionSummary();

  return (
    <ListCard>
      <ListRow
        icon="credit-card"
        label={t('subscription.title')}
        value={subscription.label}
        onPress={() => navigation.navigate('Subscription')}
      />
      <ListRow
        icon="download"
        label={t('downloads.title')}
        value={formatMegabytes(storageUsedBytes)}
        onPress={() => navigation.navigate('Downloads')}
      />
      <ListRow
        icon="translate"
        label={t('languageSettings.title')}
        value={t('language.name')}
        onPress={() => navigation.navigate('LanguageSettings')}
      />
      <ListRow
        role="switch"
        aria-checked={isSoundEnabled}
        icon={isSoundEnabled ? 'music-note' : 'music-note-off'}
        label={t('parentCorner.soundEffects')}
        trailing={<SwitchIndicator isOn={isSoundEnabled} />}
        onPress={() => dispatch(soundEnabledChanged(!isSoundEnabled))}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  track: { width: 54, padding: spacing.xs, borderRadius: radii.pill },
  onTrack: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
