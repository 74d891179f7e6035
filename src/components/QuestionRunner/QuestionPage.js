import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { colors, contentColumn, palettes, spacing } from '../../config/theme';
import useLayoutSize from '../../hooks/useLayoutSize';
import { normalizeAnswer } from '../../utils/grading';
import { Button, IconButton, Row, ScreenFooter } from '../shared';
import AnswerField from './AnswerField';
import ChoiceList from './ChoiceList';
import QuestionFeedback from './QuestionFeedback';
import QuestionPrompt from './QuestionPrompt';
import WordBank from './WordBank';

// Below this height (a small phone, or an open keyboard) the mascot gives way to the sentence.
const COMPACT_HEIGHT = 520;
// Below this height (a small phone with its keyboard open) Check moves beside the field.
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
  const typedText = useRef('');
  const field = useRef(null);
  const isChoice = question.type === 'choice';
  const isBelow = threshold => height !== null && height < threshold;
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
    <View style={styles.page} onLayout={onLayout}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <QuestionPrompt
          question={question}
          result={result}
          selectedOption={selectedOption}
          isCompact={isBelow(COMPACT_HEIGHT)}
        />
        {isChoice && (
          <ChoiceList
            question={question}
            result={result}
            selectedOption={selectedOption}
            onSelect={setSelectedOption}
          />
        )}
        {question.wordBank.length > 0 && !result && (
          <WordBank
            words={question.wordBank}
            onSelect={word => field.current.setText(word)}
          />
        )}
      </ScrollView>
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
  content: { ...contentColumn, gap: spacing.md, paddingVertical: spacing.sm },
  field: { ...contentColumn, paddingBottom: spacing.sm },
  spacer: { flexGrow: 1 },
});
