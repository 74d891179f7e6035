import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import QuestionRunner from '../../components/QuestionRunner';
import RoundSummary from '../../components/RoundSummary';
import { recordAnswer } from '../../state/progressThunks';
import { loadMistakeRound, loadReviewRound } from '../../state/reviewThunks';
import ReviewIntroduction from './components/ReviewIntroduction';

/** With `questionIds` in its params, it goes over those questions of `tenseId` at once. */
export default function ReviewScreen({ route }) {
  const { tenseId, questionIds } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [round, setRound] = useState(null);
  const [hasStarted, setHasStarted] = useState(Boolean(questionIds));
  const [results, setResults] = useState(null);

  useEffect(() => {
    dispatch(
      questionIds ? loadMistakeRound(tenseId, questionIds) : loadReviewRound(),
    ).then(setRound);
  }, [dispatch, tenseId, questionIds]);

  if (results) {
    return (
      <RoundSummary
        results={results}
        missedMessage={t('review.missedMessage')}
      />
    );
  }
  if (!hasStarted || !round?.questions.length) {
    return (
      <ReviewIntroduction round={round} onStart={() => setHasStarted(true)} />
    );
  }
  return (
    <QuestionRunner
      questions={round.questions}
      leaveMessage={t('review.leaveMessage')}
      onAnswer={(question, result) => dispatch(recordAnswer(question, result))}
      onDone={setResults}
    />
  );
}
