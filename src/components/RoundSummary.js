import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palettes, spacing } from '../config/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import useDoubleTapGuard from '../hooks/useDoubleTapGuard';
import useSoundEffectOnMount from '../hooks/useSoundEffectOnMount';
import { countCorrectResults } from '../utils/grading';
import { getVerdictName, VERDICTS } from './QuestionRunner/verdicts';
import ScoreText from './ScoreText';
import { Button, Icon, Row } from './shared';
import StatusScreen from './StatusScreen';

function ResultMarks({ results }) {
  return (
    <Row canWrap gap={spacing.xs} style={styles.marks}>
      {results.map(({ isCorrect }, index) => {
        const { icon, palette } = VERDICTS[getVerdictName(isCorrect)];
        return <Icon key={index} name={icon} color={palette.fill} />;
      })}
    </Row>
  );
}

/** The end of a round that earns no stars: a review, a listening round or a verb test. */
export default function RoundSummary({ results, missedMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuarding = useDoubleTapGuard();
  const score = countCorrectResults(results);
  const isPerfect = score === results.length;
  const title = t(isPerfect ? 'summary.perfect' : 'summary.finished');
  useAnnouncement(
    `${title} ${t('results.score', { score, total: results.length })}`,
  );
  useSoundEffectOnMount('finished');

  return (
    <StatusScreen
      footer={
        <Button
          icon="check-bold"
          label={t('common.done')}
          palette={palettes.correct}
          disabled={isGuarding}
          onPress={() => navigation.goBack()}
        />
      }
      pose={isPerfect ? 'cheer' : 'wave'}
      title={title}
      message={isPerfect ? null : missedMessage}
    >
      <ScoreText score={score} total={results.length} />
      <ResultMarks results={results} />
    </StatusScreen>
  );
}

const styles = StyleSheet.create({
  marks: { justifyContent: 'center' },
});
