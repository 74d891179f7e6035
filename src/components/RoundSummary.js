import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { colors, palettes } from '../config/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import useDoubleTapGuard from '../hooks/useDoubleTapGuard';
import useSoundEffectOnMount from '../hooks/useSoundEffectOnMount';
import { countCorrectResults } from '../utils/grading';
import ScoreText from './ScoreText';
import { Button, GradientFill, Screen } from './shared';
import StatusMessage from './StatusMessage';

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
    <Screen
      background={<GradientFill colors={[palettes.gold.tint, colors.card]} />}
      footer={
        <Button
          icon="check-bold"
          label={t('common.done')}
          palette={palettes.correct}
          disabled={isGuarding}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <StatusMessage
        pose={isPerfect ? 'cheer' : 'wave'}
        title={title}
        message={isPerfect ? null : missedMessage}
      >
        <ScoreText score={score} total={results.length} />
      </StatusMessage>
    </Screen>
  );
}
