import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import PackLoader from '../../components/PackLoader';
import QuestionRunner from '../../components/QuestionRunner';
import RoundSummary from '../../components/RoundSummary';
import { ScreenHeader } from '../../components/shared';
import { IRREGULAR_VERBS_TENSE_ID } from '../../config/constants';
import { selectStarredVerbs } from '../../state/selectors/verbs';
import { createVerbQuestions } from '../../utils/irregularVerbs';
import { drawQuestions } from '../../utils/questionSelection';

/** Tests up to ten of the starred verbs, or of all verbs when none is starred. */
function VerbTest({ verbs }) {
  const { t } = useTranslation();
  const starredBases = useSelector(selectStarredVerbs);
  const [results, setResults] = useState(null);
  const [questions] = useState(() => {
    const starredVerbs = verbs.filter(verb => starredBases.includes(verb.base));
    return drawQuestions(
      createVerbQuestions(starredVerbs.length > 0 ? starredVerbs : verbs),
    );
  });

  if (results) {
    return (
      <RoundSummary
        results={results}
        missedMessage={t('verbs.missedMessage')}
      />
    );
  }
  return (
    <QuestionRunner
      questions={questions}
      leaveMessage={t('verbs.leaveMessage')}
      onDone={setResults}
    />
  );
}

export default function VerbTestScreen() {
  const { t } = useTranslation();
  return (
    <PackLoader
      tenseId={IRREGULAR_VERBS_TENSE_ID}
      header={<ScreenHeader title={t('verbs.title')} />}
    >
      {pack => <VerbTest verbs={pack.irregularVerbs} />}
    </PackLoader>
  );
}
