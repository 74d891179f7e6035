import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Row } from '../../../components/shared';
import { LEVELS } from '../../../config/constants';
import { palettes, spacing } from '../../../config/theme';
import useDoubleTapGuard from '../../../hooks/useDoubleTapGuard';
import { selectIsLocked } from '../../../state/selectors/access';
import {
  selectNextStep,
  selectTenseProgress,
} from '../../../state/selectors/progress';
import { isLevelUnlocked } from '../../../utils/mastery';

/** Returns the next level, or else the next tense after mastery, or else null. */
function useForwardAction({ tenseId, level }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useSelector(state => selectTenseProgress(state, tenseId));
  const nextStep = useSelector(selectNextStep);

  if (level < LEVELS.length && isLevelUnlocked(progress, level + 1)) {
    const resource = { tenseId, level: level + 1 };
    return {
      resource,
      label: t('results.nextLevel'),
      onPress: () => navigation.replace('Exercise', resource),
    };
  }
  if (nextStep?.kind === 'next') {
    const resource = { tenseId: nextStep.tenseId };
    const routes = [{ name: 'Home' }, { name: 'Lesson', params: resource }];
    return {
      resource,
      label: t('results.nextTense'),
      onPress: () => navigation.reset({ index: 1, routes }),
    };
  }
  return null;
}

export default function ResultActions({ tenseId, level, missedQuestionIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuarding = useDoubleTapGuard();
  const forward = useForwardAction({ tenseId, level });
  const isForwardLocked = useSelector(
    state => forward !== null && selectIsLocked(state, forward.resource),
  );

  return (
    <View style={styles.actions}>
      {forward && (
        <Button
          icon={isForwardLocked ? 'lock' : 'arrow-right-bold'}
          label={forward.label}
          palette={isForwardLocked ? palettes.gold : palettes.correct}
          disabled={isGuarding}
          onPress={forward.onPress}
        />
      )}
      <Row canWrap gap={spacing.sm}>
        <Button
          isCompact={Boolean(forward)}
          variant={forward ? 'outlined' : 'filled'}
          icon="refresh"
          label={t('common.tryAgain')}
          disabled={isGuarding}
          style={forward ? styles.halfWidth : styles.fullWidth}
          onPress={() => navigation.replace('Exercise', { tenseId, level })}
        />
        {missedQuestionIds.length > 0 && (
          <Button
            isCompact
            variant="outlined"
            icon="auto-fix"
            label={t('results.fixMistakes')}
            disabled={isGuarding}
            style={styles.halfWidth}
            onPress={() =>
              navigation.navigate('Review', {
                tenseId,
                level,
                questionIds: missedQuestionIds,
              })
            }
          />
        )}
      </Row>
      <Button
        isCompact
        variant="plain"
        icon="book-open-variant"
        label={t('results.backToTense')}
        disabled={isGuarding}
        onPress={() => navigation.popTo('Lesson', { tenseId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  halfWidth: { flexGrow: 1 },
  fullWidth: { width: '100%' },
});
