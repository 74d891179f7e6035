import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Columns, Row } from '../../../components/shared';
import { SLOW_SPEECH_SPEED } from '../../../config/constants';
import { palettes, spacing } from '../../../config/theme';
import ExampleRow from './ExampleRow';

/** Turning Slow on replays the sentence heard last, and slows every later one. */
export default function ExampleList({ pack, palette, speed, onSpeedChange }) {
  const { t } = useTranslation();
  const replayLastSentence = useRef(null);
  const isSlow = speed === SLOW_SPEECH_SPEED;
  const middleIndex = Math.ceil(pack.sentences.length / 2);

  function toggleSlow() {
    onSpeedChange(isSlow ? 1 : SLOW_SPEECH_SPEED);
    if (!isSlow) {
      replayLastSentence.current?.(SLOW_SPEECH_SPEED);
    }
  }

  const renderSentence = sentence => (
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
  );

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
      <Columns>
        <>{pack.sentences.slice(0, middleIndex).map(renderSentence)}</>
        <>{pack.sentences.slice(middleIndex).map(renderSentence)}</>
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});
