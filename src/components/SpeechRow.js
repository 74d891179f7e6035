import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText, IconCircle, RaisedPressable } from './shared';
import { getSpeakerAppearance } from './SpeakerButton';

/** A card that plays `speech` (from useSpeech) when tapped. `leading` precedes `children`. */
export default function SpeechRow({
  speech,
  label,
  palette,
  leading,
  onPress = () => speech.play(),
  children,
}) {
  const { t } = useTranslation();
  return (
    <RaisedPressable
      label={speech.isMissing ? `${label} ${t('audio.missing')}` : label}
      edgeColor={speech.isPlaying ? palette.fill : colors.border}
      faceStyle={styles.face}
      onPress={onPress}
    >
      {leading}
      <View style={styles.content}>
        {children}
        {speech.isMissing && (
          <AppText variant="caption" color={colors.textSecondary}>
            {t('audio.missing')}
          </AppText>
        )}
      </View>
      <IconCircle {...getSpeakerAppearance(speech, palette)} />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    padding: spacing.sm + 2,
  },
  content: { flex: 1 },
});
