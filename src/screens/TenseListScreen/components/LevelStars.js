import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Icon, Row } from '../../../components/shared';
import StarRow from '../../../components/StarRow';
import { LEVELS } from '../../../config/constants';
import { colors, radii, spacing } from '../../../config/theme';
import { selectIsLocked } from '../../../state/selectors/access';
import { getBestScore, isLevelUnlocked } from '../../../utils/mastery';
import { calculateStars } from '../../../utils/stars';

function LevelCell({ tenseId, progress, level }) {
  const { t } = useTranslation();
  const isLocked = useSelector(state =>
    selectIsLocked(state, { tenseId, level }),
  );
  const bestScore = getBestScore(progress, level);
  const hasStars =
    bestScore !== null || (isLevelUnlocked(progress, level) && !isLocked);
  return (
    <View style={styles.cell}>
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`levels.names.${level}`)}
      </AppText>
      {hasStars ? (
        <StarRow starCount={calculateStars(bestScore)} />
      ) : (
        <Icon name="lock" size={22} color={colors.textSecondary} />
      )}
    </View>
  );
}

export default function LevelStars({ tenseId, progress }) {
  return (
    <Row canWrap gap={spacing.sm}>
      {LEVELS.map(level => (
        <LevelCell
          key={level}
          tenseId={tenseId}
          progress={progress}
          level={level}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
});
