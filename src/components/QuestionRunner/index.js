import { useState } from 'react';
import { gradeAnswer } from '../../utils/grading';
import QuestionPage from './QuestionPage';
import RoundScreen from './RoundScreen';

/**
 * Asks `questions` one at a time.
 *
 * - `onAnswer(question, result)` follows each check.
 * - `onLastAnswer(results)` follows the last check, before its feedback is dismissed.
 * - `onDone(results)` follows that feedback.
 */
export default function QuestionRunner({
  questions,
  leaveMessage,
  onAnswer,
  onLastAnswer,
  onDone,
}) {
  const [questionIndex, setQuestionIndex] = useState(0);
  const [results, setResults] = useState([]);
  const question = questions[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;

  function checkAnswer(input) {
    if (results[questionIndex]) {
      return;
    }
    const result = gradeAnswer(question, input);
    const allResults = [...results, result];
    setResults(allResults);
    onAnswer?.(question, result);
    if (isLastQuestion) {
      onLastAnswer?.(allResults);
    }
  }

  function continueRound() {
    if (isLastQuestion) {
      onDone(results);
    } else {
      setQuestionIndex(questionIndex + 1);
    }
  }

  return (
    <RoundScreen
      questionNumber={questionIndex + 1}
      answeredCount={results.length}
      total={questions.length}
      leaveMessage={leaveMessage}
    >
      <QuestionPage
        key={question.id}
        question={question}
        result={results[questionIndex]}
        onCheck={checkAnswer}
        onContinue={continueRound}
      />
    </RoundScreen>
  );
}
