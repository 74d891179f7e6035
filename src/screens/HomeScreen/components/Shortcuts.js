import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Button } from '../../../components/shared';
import { colors, palettes, radii, spacing } from '../../../config/theme';
import useToday from '../../../hooks/useToday';
import { getRouteResource } from '../../../navigation/routeResources';
import { selectIsLocked } from '../../../state/selectors/access';
import { selectDueReviewItems } from '../../../state/selectors/review';
import TileGrid from './TileGrid';

function Shortcut({ routeName, icon, label, dueCount = 0 }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resource = getRouteResource({ name: routeName });
  const isLocked = useSelector(
    state => resource !== null && selectIsLocked(state, resource),
  );
  const labelParts = [
    label,
    isLocked && t('locks.locked'),
    dueCount > 0 && t('home.dueCount', { dueCount }),
  ];

  return (
    <Button
      isCompact
      variant="outlined"
      icon={isLocked ? 'lock' : icon}
      palette={isLocked ? palettes.gold : palettes.blue}
      label={label}
      faceStyle={styles.face}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(routeName)}
    >
      {dueCount > 0 && (
        <View style={styles.count}>
          <AppText variant="caption" color={colors.textOnFill}>
            {dueCount}
          </AppText>
        </View>
      )}
    </Button>
  );
}

export default function Shortcuts() {
  const { t } = useTranslation();
  const today = useToday();
  const dueCount = useSelector(
    state => selectDueReviewItems(state, today).length,
  );
  return (
    <TileGrid>
      <Shortcut
        routeName="TutorChat"
        icon="chat-question"
        label={t('home.tutor')}
      />
      <Shortcut
        routeName="Review"
        icon="autorenew"
        label={t('review.title')}
        dueCount={dueCount}
      />
      <Shortcut
        routeName="TenseComparison"
        icon="clock-fast"
        label={t('comparison.title')}
      />
      <Shortcut
        routeName="IrregularVerbs"
        icon="cards"
        label={t('verbs.title')}
      />
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  // Narrow padding keeps two shortcuts in a row on a small phone.
  face: { paddingHorizontal: spacing.xs },
  count: {
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: palettes.orange.fill,
  },
});
