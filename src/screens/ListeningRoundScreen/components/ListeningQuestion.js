import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Illustration from '../../../components/Illustration';
import Mascot from '../../../components/Mascot';
import ChoiceButton from '../../../components/QuestionRunner/ChoiceButton';
import FeedbackSheet from '../../../components/QuestionRunner/FeedbackSheet';
import QuestionScrollView from '../../../components/QuestionRunner/QuestionScrollView';
import { getOptionVerdictName } from '../../../components/QuestionRunner/verdicts';
import { AppText, Row } from '../../../components/shared';
import SpeechRow from '../../../components/SpeechRow';
import SpokenSentence from '../../../components/SpokenSentence';
import { SCENE_ILLUSTRATIONS, TIME_ICONS, TIMES } from '../../../config/tenses';
import { palettes, spacing } from '../../../config/theme';
import useDoubleTapGuard from '../../../hooks/useDoubleTapGuard';
import useSpeech from '../../../hooks/useSpeech';

export default function ListeningQuestion({
  sentence,
  result,
  onSelect,
  onContinue,
}) {
  const { t } = useTranslation();
  const isGuarding = useDoubleTapGuard();
  const speech = useSpeech(sentence);
  const { play } = speech;
  const { tenseId } = sentence;
  const reason = t('listening.reason', {
    tense: t(`tenses.${tenseId}`),
    meaning: t(`timelines.${tenseId}`),
  });
  // Without audio the sentence is shown instead, so the question can still be answered.
  const prompt = speech.isMissing ? sentence.text : t('listening.replay');

  useEffect(() => {
    play();
  }, [play]);

  return (
    <>
      <QuestionScrollView hasFeedback={Boolean(result)}>
        <AppText role="heading" color={palettes.neutral.edge}>
          {t('listening.instruction')}
        </AppText>
        <Row gap={spacing.sm}>
          <Mascot
            pose={result?.isCorrect ? 'cheer' : 'think'}
            width="26%"
            style={styles.mascot}
          />
          <View style={styles.prompt}>
            <SpeechRow
              speech={speech}
              label={prompt}
              palette={palettes.blue}
              leading={
                <Illustration
                  name={SCENE_ILLUSTRATIONS[sentence.sceneId]}
                  size={42}
                />
              }
            >
              <AppText variant="label">{prompt}</AppText>
            </SpeechRow>
          </View>
        </Row>
        <View
          role="radiogroup"
          aria-label={t('listening.instruction')}
          style={styles.options}
        >
          {TIMES.map(time => (
            <ChoiceButton
              key={time}
              label={t(`listening.times.${time}`)}
              leadingIcon={TIME_ICONS[time]}
              isSelected={time === result?.time}
              verdictName={
                result &&
                getOptionVerdictName({
                  isCorrect: time === sentence.time,
                  isSelected: time === result.time,
                })
              }
              disabled={isGuarding || Boolean(result)}
              onPress={() => onSelect(time)}
            />
          ))}
        </View>
      </QuestionScrollView>
      {result && (
        <FeedbackSheet
          isCorrect={result.isCorrect}
          tenseId={tenseId}
          audioUrl={sentence.audioUrl}
          announcement={`${sentence.text} ${reason}`}
          onContinue={onContinue}
        >
          <SpokenSentence sentence={sentence} speech={speech} />
          <AppText>{reason}</AppText>
        </FeedbackSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mascot: { maxWidth: 92 },
  prompt: { flex: 1 },
  options: { gap: spacing.sm + 2 },
});
