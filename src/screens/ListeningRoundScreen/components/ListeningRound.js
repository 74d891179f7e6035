import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RoundHeader from '../../../components/QuestionRunner/RoundHeader';
import RoundSummary from '../../../components/RoundSummary';
import { Screen } from '../../../components/shared';
import { colors } from '../../../config/theme';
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
    <Screen
      isScrollable={false}
      backgroundColor={colors.card}
      header={
        <RoundHeader
          questionNumber={sentenceIndex + 1}
          answeredCount={results.length}
          total={sentences.length}
        />
      }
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
    </Screen>
  );
}
