import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import FamilyGradient from '../../../components/FamilyGradient';
import IllustrationTile from '../../../components/IllustrationTile';
import LockBadge from '../../../components/LockBadge';
import {
  AppText,
  IconCircle,
  RaisedPressable,
  Row,
} from '../../../components/shared';
import StarRow from '../../../components/StarRow';
import { LEVELS, UNLOCK_SCORE } from '../../../config/constants';
import { getTense } from '../../../config/tenses';
import { colors, palettes, spacing } from '../../../config/theme';
import useIsWideLayout from '../../../hooks/useIsWideLayout';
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

function selectHighestPlayableLevel(state, tenseId) {
  const progress = selectTenseProgress(state, tenseId);
  return LEVELS.filter(
    level =>
      isLevelUnlocked(progress, level) &&
      selectAccess(state, { tenseId, level }) === 'open',
  ).pop();
}

function getAppearance({ palette, isUnlocked, isSuggested }) {
  if (isSuggested) {
    return {
      face: palette.fill,
      edge: palette.edge,
      title: colors.textOnFill,
      detail: colors.textOnFill,
      circle: colors.card,
    };
  }
  return {
    face: isUnlocked ? colors.card : colors.background,
    edge: colors.border,
    title: isUnlocked ? colors.text : colors.textSecondary,
    detail: colors.textSecondary,
    circle: palette.tint,
  };
}

/** The highest level that can be played is filled, as the suggested next step. */
export default function LevelCard({ tenseId, level }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useSelector(state => selectTenseProgress(state, tenseId));
  const access = useSelector(state => selectAccess(state, { tenseId, level }));
  const isUnlocked = isLevelUnlocked(progress, level);
  const canPlay = isUnlocked && access === 'open';
  const isSuggested = useSelector(
    state => selectHighestPlayableLevel(state, tenseId) === level,
  );
  const tense = getTense(tenseId);
  const palette = canPlay ? tense.palette : palettes.neutral;
  const appearance = getAppearance({ palette, isUnlocked, isSuggested });
  const isWide = useIsWideLayout();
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
      faceColor={appearance.face}
      edgeColor={appearance.edge}
      style={isWide && styles.wideCard}
      faceStyle={[
        styles.face,
        isSuggested && styles.filledFace,
        isWide && styles.wideFace,
      ]}
      onPress={() => navigation.navigate('Exercise', { tenseId, level })}
    >
      {isSuggested && <FamilyGradient familyId={tense.familyId} />}
      <View style={!isUnlocked && styles.dimmed}>
        <IllustrationTile name={LEVEL_ILLUSTRATIONS[level]} palette={palette} />
      </View>
      <View style={styles.text}>
        <Row canWrap gap={0} style={styles.titleRow}>
          <AppText variant="title" color={appearance.title}>
            {name}
          </AppText>
          {isUnlocked && (
            <StarRow
              starCount={starCount}
              size={24}
              emptyColor={isSuggested ? colors.trackOnFill : colors.starEmpty}
            />
          )}
        </Row>
        <AppText variant="detail" color={appearance.detail}>
          {description}
        </AppText>
        {access !== 'open' && <LockBadge access={access} />}
      </View>
      <IconCircle
        icon={canPlay ? 'play' : 'lock'}
        color={palette.fill}
        backgroundColor={appearance.circle}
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
    paddingVertical: spacing.lg,
  },
  filledFace: { borderWidth: 0, overflow: 'hidden' },
  wideCard: { flexGrow: 1 },
  wideFace: { flexGrow: 1, minHeight: 180 },
  dimmed: { opacity: 0.5 },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  titleRow: { columnGap: spacing.sm },
});
