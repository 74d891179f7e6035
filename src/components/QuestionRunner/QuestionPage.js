import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { contentColumn, palettes, spacing } from '../../config/theme';
import { normalizeAnswer } from '../../utils/grading';
import { Button, ScreenFooter } from '../shared';
import AnswerField from './AnswerField';
import ChoiceList from './ChoiceList';
import QuestionFeedback from './QuestionFeedback';
import QuestionPrompt from './QuestionPrompt';
import WordBank from './WordBank';

// Below this height (a small phone, or an open keyboard) the mascot gives way to the sentence.
const COMPACT_HEIGHT = 520;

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
  const [isCompact, setIsCompact] = useState(false);
  const typedText = useRef('');
  const field = useRef(null);
  const isChoice = question.type === 'choice';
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
    <View
      style={styles.page}
      onLayout={({ nativeEvent }) =>
        setIsCompact(nativeEvent.layout.height < COMPACT_HEIGHT)
      }
    >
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
          isCompact={isCompact}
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
        <View style={styles.field}>
          <AnswerField
            ref={field}
            result={result}
            onChangeText={updateTypedText}
            onSubmit={checkAnswer}
          />
        </View>
      )}
      <View style={styles.spacer} />
      {result ? (
        <QuestionFeedback
          question={question}
          result={result}
          onContinue={onContinue}
        />
      ) : (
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
