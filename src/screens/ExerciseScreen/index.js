import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import PackLoader from '../../components/PackLoader';
import QuestionRunner from '../../components/QuestionRunner';
import TenseHeader from '../../components/TenseHeader';
import {
  finishAttempt,
  recordAnswer,
  startAttempt,
} from '../../state/progressThunks';
import { countCorrectResults } from '../../utils/grading';
import { drawQuestions } from '../../utils/questionSelection';

function Attempt({ pack, level }) {
  const { tenseId } = pack;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [questions] = useState(() =>
    drawQuestions(pack.questions.filter(question => question.level === level)),
  );
  const attempt = useRef(null);
  const achievements = useRef(null);

  useEffect(() => {
    attempt.current = dispatch(startAttempt({ tenseId, level }));
  }, [dispatch, tenseId, level]);

  function saveScore(results) {
    achievements.current = dispatch(
      finishAttempt(attempt.current, countCorrectResults(results)),
    );
  }

  function openResults(results) {
    navigation.replace('Results', {
      tenseId,
      level,
      score: countCorrectResults(results),
      missedQuestionIds: questions
        .filter((question, index) => !results[index].isCorrect)
        .map(question => question.id),
      ...achievements.current,
    });
  }

  return (
    <QuestionRunner
      questions={questions}
      leaveMessage={t('exercise.leave.notScored')}
      onAnswer={(question, result) => dispatch(recordAnswer(question, result))}
      onLastAnswer={saveScore}
      onDone={openResults}
    />
  );
}

export default function ExerciseScreen({ route }) {
  const { tenseId, level } = route.params;
  return (
    <PackLoader tenseId={tenseId} header={<TenseHeader tenseId={tenseId} />}>
      {pack => <Attempt pack={pack} level={level} />}
    </PackLoader>
  );
}
