import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, contentColumn, palettes, spacing } from '../../config/theme';
import useLayoutSize from '../../hooks/useLayoutSize';
import { normalizeAnswer } from '../../utils/grading';
import { Button, IconButton, Row, ScreenFooter } from '../shared';
import AnswerField from './AnswerField';
import ChoiceList from './ChoiceList';
import QuestionFeedback from './QuestionFeedback';
import QuestionPrompt from './QuestionPrompt';
import QuestionScrollView from './QuestionScrollView';
import WordBank from './WordBank';

// Below this height (a small phone, or an open keyboard) the mascot gives way to the sentence. It
// also does if the question, as first laid out, leaves less than CONTROL_HEIGHTS below it.
const COMPACT_HEIGHT = 520;
const CONTROL_HEIGHTS = { choice: 140, blank: 220 };
// Below this height (a small phone with its keyboard open) Check moves beside the field, and the
// word bank waits until the keyboard closes.
const INLINE_CHECK_HEIGHT = 330;

/**
 * One question. The answer field and Check sit outside the scrolling area, so they stay visible
 * with the keyboard open.
 */
export default function QuestionPage({
  question,
  result,
  onCheck,
  onContinue,
}) {
  const { t } = useTranslation();
  const [selectedOption, setSelectedOption] = useState(null);
  const [hasTypedAnswer, setHasTypedAnswer] = useState(false);
  const [height, onLayout] = useLayoutSize('height');
  const [initialContentHeight, setInitialContentHeight] = useState(0);
  const typedText = useRef('');
  const field = useRef(null);
  const isChoice = question.type === 'choice';
  const isBelow = threshold => height !== null && height < threshold;
  const isCompact = isBelow(
    Math.max(
      COMPACT_HEIGHT,
      initialContentHeight + CONTROL_HEIGHTS[question.type],
    ),
  );
  const hasInlineCheck = !isChoice && !result && isBelow(INLINE_CHECK_HEIGHT);
  const canCheck = isChoice ? selectedOption !== null : hasTypedAnswer;

  // The text is kept out of state, so a keystroke re-renders only the field.
  function updateTypedText(text) {
    typedText.current = text;
    setHasTypedAnswer(normalizeAnswer(text) !== '');
  }

  function checkAnswer() {
    if (canCheck) {
      Keyboard.dismiss();
      onCheck(isChoice ? selectedOption : typedText.current);
    }
  }

  return (
    <View testID="question-page" style={styles.page} onLayout={onLayout}>
      <QuestionScrollView
        hasFeedback={Boolean(result)}
        isCompact={isCompact}
        style={styles.scrollView}
        onContentHeight={value =>
          setInitialContentHeight(current => current || value)
        }
      >
        <QuestionPrompt
          question={question}
          result={result}
          selectedOption={selectedOption}
          isCompact={isCompact}
        />
        {isChoice && (
          <ChoiceList
            question={question}
            result={result}
            selectedOption={selectedOption}
            isCompact={isCompact}
            onSelect={setSelectedOption}
          />
        )}
        {question.wordBank.length > 0 && !result && !hasInlineCheck && (
          <WordBank
            words={question.wordBank}
            onSelect={word => field.current.setText(word)}
          />
        )}
      </QuestionScrollView>
      {!isChoice && (
        <Row gap={spacing.sm} style={styles.field}>
          <AnswerField
            ref={field}
            result={result}
            onChangeText={updateTypedText}
            onSubmit={checkAnswer}
          />
          {hasInlineCheck && (
            <IconButton
              label={t('exercise.check')}
              icon="check-bold"
              color={colors.textOnFill}
              backgroundColor={
                canCheck ? palettes.correct.fill : colors.timelineAxis
              }
              disabled={!canCheck}
              onPress={checkAnswer}
            />
          )}
        </Row>
      )}
      <View style={styles.spacer} />
      {result && (
        <QuestionFeedback
          question={question}
          result={result}
          onContinue={onContinue}
        />
      )}
      {!result && !hasInlineCheck && (
        <ScreenFooter>
          <Button
            label={t('exercise.check')}
            icon="check-bold"
            palette={palettes.correct}
            isDisabled={!canCheck}
            onPress={checkAnswer}
          />
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  scrollView: { flexGrow: 0 },
  field: { ...contentColumn, paddingVertical: spacing.xs },
  spacer: { flexGrow: 1 },
});
