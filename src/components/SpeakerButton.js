import { useTranslation } from 'react-i18next';
import { colors, palettes } from '../config/theme';
import useSpeech from '../hooks/useSpeech';
import { IconButton } from './shared';

/** Returns the icon and colours for the `speech` state of useSpeech. */
export function getSpeakerAppearance(
  speech,
  palette,
  idleColor = palette.tint,
) {
  if (speech.isMissing) {
    return {
      icon: 'volume-off',
      color: palettes.neutral.fill,
      backgroundColor: palettes.neutral.tint,
    };
  }
  return {
    icon: 'volume-high',
    color: speech.isPlaying ? colors.textOnFill : palette.edge,
    backgroundColor: speech.isPlaying ? palette.fill : idleColor,
  };
}

export default function SpeakerButton({
  tenseId,
  audioUrl,
  speed,
  label,
  palette,
  idleColor,
}) {
  const { t } = useTranslation();
  const speech = useSpeech({ tenseId, audioUrl });
  return (
    <IconButton
      label={speech.isMissing ? t('audio.missing') : label}
      onPress={() => speech.play(speed)}
      {...getSpeakerAppearance(speech, palette, idleColor)}
    />
  );
}
