import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Mascot from '../../components/Mascot';
import MasteryBanner from '../../components/MasteryBanner';
import ScoreText from '../../components/ScoreText';
import {
  AppText,
  Badge,
  GradientFill,
  IconButton,
  Row,
  Screen,
} from '../../components/shared';
import StorageWarning from '../../components/StorageWarning';
import {
  LEVELS,
  QUESTIONS_PER_ATTEMPT,
  UNLOCK_SCORE,
} from '../../config/constants';
import { colors, palettes, spacing } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import useSoundEffectOnMount from '../../hooks/useSoundEffectOnMount';
import { selectTenseProgress } from '../../state/selectors/progress';
import { isLevelUnlocked } from '../../utils/mastery';
import { calculateStars } from '../../utils/stars';
import Confetti from './components/Confetti';
import ResultActions from './components/ResultActions';
import ResultStars from './components/ResultStars';

// Below this height the mascot gives way to the buttons.
const MIN_MASCOT_SCREEN_HEIGHT = 640;

export default function ResultsScreen({ route, navigation }) {
  const {
    tenseId,
    level,
    score,
    isNewBest,
    hasUnlockedNextLevel,
    hasMastered,
  } = route.params;
  const { t } = useTranslation();
  const { height } = useSafeAreaFrame();
  const isNextLevelClosed = useSelector(
    state =>
      level < LEVELS.length &&
      !isLevelUnlocked(selectTenseProgress(state, tenseId), level + 1),
  );
  const nextLevelName = t(`levels.names.${level + 1}`);
  const starCount = calculateStars(score);
  const hasPassed = score >= UNLOCK_SCORE;
  const title = t(`results.titles.${starCount}`);
  const total = QUESTIONS_PER_ATTEMPT;
  useAnnouncement(`${title} ${t('results.score', { score, total })}`);
  useSoundEffectOnMount('finished');

  const background = (
    <>
      <GradientFill colors={[palettes.gold.tint, colors.card, colors.card]} />
      {hasPassed && <Confetti />}
    </>
  );

  return (
    <Screen background={background}>
      <View style={styles.summary}>
        <ResultStars starCount={starCount} />
        {height >= MIN_MASCOT_SCREEN_HEIGHT && (
          <Mascot
            pose={hasPassed ? 'cheer' : 'wave'}
            width={hasMastered ? '30%' : '38%'}
            style={styles.mascot}
          />
        )}
        <AppText role="heading" variant="display" style={styles.title}>
          {title}
        </AppText>
        <ScoreText score={score} total={total} />
        <Row canWrap gap={spacing.sm} style={styles.badges}>
          {isNewBest && (
            <Badge
              icon="trophy"
              label={t('results.newBest')}
              palette={palettes.orange}
            />
          )}
          {hasUnlockedNextLevel && (
            <Badge
              icon="lock-open-variant"
              label={t('results.levelOpen', { level: nextLevelName })}
              palette={palettes.correct}
            />
          )}
          {isNextLevelClosed && (
            <Badge
              icon="flag-checkered"
              label={t('results.levelGoal', {
                score: UNLOCK_SCORE,
                level: nextLevelName,
              })}
              palette={palettes.blue}
            />
          )}
        </Row>
      </View>
      <View style={styles.homeButton}>
        <IconButton
          icon="home"
          label={t('common.home')}
          onPress={() => navigation.popToTop()}
        />
      </View>
      {hasMastered && <MasteryBanner tenseId={tenseId} />}
      <StorageWarning />
      <ResultActions {...route.params} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  mascot: { maxWidth: 150 },
  title: { textAlign: 'center', marginTop: spacing.xs },
  badges: { justifyContent: 'center' },
  homeButton: { position: 'absolute', top: spacing.sm, left: spacing.lg },
});
