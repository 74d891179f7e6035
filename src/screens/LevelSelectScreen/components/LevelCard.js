import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import IllustrationTile from '../../../components/IllustrationTile';
import LockBadge from '../../../components/LockBadge';
import {
  AppText,
  IconCircle,
  RaisedPressable,
  Row,
} from '../../../components/shared';
import StarRow from '../../../components/StarRow';
import { UNLOCK_SCORE } from '../../../config/constants';
import { getTense } from '../../../config/tenses';
import { colors, palettes, spacing } from '../../../config/theme';
import { selectAccess } from '../../../state/selectors/access';
import { selectTenseProgress } from '../../../state/selectors/progress';
import { getBestScore, isLevelUnlocked } from '../../../utils/mastery';
import { calculateStars } from '../../../utils/stars';

const LEVEL_ILLUSTRATIONS = { 1: 'hatching-chick', 2: 'rocket', 3: 'crown' };

function describeLevel(t, progress, level) {
  if (!isLevelUnlocked(progress, level)) {
    return t('levels.unlockHint', {
      score: UNLOCK_SCORE,
      level: t(`levels.names.${level - 1}`),
    });
  }
  const score = getBestScore(progress, level);
  return score === null ? t('levels.notTried') : t('levels.best', { score });
}

export default function LevelCard({ tenseId, level }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useSelector(state => selectTenseProgress(state, tenseId));
  const access = useSelector(state => selectAccess(state, { tenseId, level }));
  const isUnlocked = isLevelUnlocked(progress, level);
  const canPlay = isUnlocked && access === 'open';
  const palette = canPlay ? getTense(tenseId).palette : palettes.neutral;
  const name = t(`levels.names.${level}`);
  const description = describeLevel(t, progress, level);
  const starCount = calculateStars(getBestScore(progress, level));
  const labelParts = [
    name,
    description,
    canPlay ? t('results.stars', { starCount }) : t('locks.locked'),
  ];

  return (
    <RaisedPressable
      label={labelParts.join(', ')}
      disabled={!isUnlocked}
      faceColor={isUnlocked ? colors.card : colors.background}
      edgeColor={canPlay ? palette.fill : colors.border}
      faceStyle={styles.face}
      onPress={() => navigation.navigate('Exercise', { tenseId, level })}
    >
      <View style={!isUnlocked && styles.dimmed}>
        <IllustrationTile name={LEVEL_ILLUSTRATIONS[level]} palette={palette} />
      </View>
      <View style={styles.text}>
        <Row canWrap gap={0} style={styles.titleRow}>
          <AppText
            variant="title"
            color={isUnlocked ? colors.text : colors.textSecondary}
          >
            {name}
          </AppText>
          {isUnlocked && <StarRow starCount={starCount} size={24} />}
        </Row>
        <AppText variant="detail" color={colors.textSecondary}>
          {description}
        </AppText>
        {access !== 'open' && <LockBadge access={access} />}
      </View>
      <IconCircle
        icon={canPlay ? 'play' : 'lock'}
        color={canPlay ? colors.textOnFill : palette.fill}
        backgroundColor={canPlay ? palette.fill : palette.tint}
      />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  dimmed: { opacity: 0.5 },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  titleRow: { columnGap: spacing.sm },
});
