import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Row } from '../../../components/shared';
import { SLOW_SPEECH_SPEED } from '../../../config/constants';
import { palettes, spacing } from '../../../config/theme';
import ExampleRow from './ExampleRow';

/** Turning Slow on replays the sentence heard last, and slows every later one. */
export default function ExampleList({ pack, palette, speed, onSpeedChange }) {
  const { t } = useTranslation();
  const replayLastSentence = useRef(null);
  const isSlow = speed === SLOW_SPEECH_SPEED;

  function toggleSlow() {
    onSpeedChange(isSlow ? 1 : SLOW_SPEECH_SPEED);
    if (!isSlow) {
      replayLastSentence.current?.(SLOW_SPEECH_SPEED);
    }
  }

  return (
    <>
      <Row canWrap gap={spacing.sm} style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('lesson.examples')}
        </AppText>
        <Button
          isCompact
          role="switch"
          aria-checked={isSlow}
          variant={isSlow ? 'filled' : 'outlined'}
          icon={isSlow ? 'check-bold' : 'tortoise'}
          label={t('lesson.slow')}
          palette={palettes.teal}
          onPress={toggleSlow}
        />
      </Row>
      {pack.sentences.map(sentence => (
        <ExampleRow
          key={sentence.id}
          sentence={sentence}
          svg={pack.illustrations[sentence.illustration]}
          palette={palette}
          speed={speed}
          onPlay={replay => {
            replayLastSentence.current = replay;
          }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});
