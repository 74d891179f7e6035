import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RoundScreen from '../../../components/QuestionRunner/RoundScreen';
import RoundSummary from '../../../components/RoundSummary';
import ListeningQuestion from './ListeningQuestion';

export default function ListeningRound({ sentences }) {
  const { t } = useTranslation();
  const [sentenceIndex, setSentenceIndex] = useState(0);
  const [results, setResults] = useState([]);
  const sentence = sentences[sentenceIndex];

  if (!sentence) {
    return (
      <RoundSummary
        results={results}
        missedMessage={t('listening.missedMessage')}
      />
    );
  }
  return (
    <RoundScreen
      questionNumber={sentenceIndex + 1}
      answeredCount={results.length}
      total={sentences.length}
      leaveMessage={t('listening.leaveMessage')}
    >
      <ListeningQuestion
        key={sentenceIndex}
        sentence={sentence}
        result={results[sentenceIndex]}
        onSelect={time =>
          setResults([...results, { time, isCorrect: time === sentence.time }])
        }
        onContinue={() => setSentenceIndex(sentenceIndex + 1)}
      />
    </RoundScreen>
  );
}
