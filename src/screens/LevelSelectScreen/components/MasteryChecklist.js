import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Illustration from '../../../components/Illustration';
import MascotCard from '../../../components/MascotCard';
import { AppText, Icon, Row } from '../../../components/shared';
import { MASTERY_SCORE } from '../../../config/constants';
import { colors, palettes, spacing } from '../../../config/theme';
import { selectTenseProgress } from '../../../state/selectors/progress';
import { getTenseState, hasMasteryScore } from '../../../utils/mastery';

function ChecklistItem({ label, isDone }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}, ${t(isDone ? 'mastery.done' : 'mastery.notDone')}`}
      gap={spacing.sm}
    >
      <Icon
        name={isDone ? 'check-circle' : 'circle-outline'}
        color={isDone ? palettes.correct.fill : colors.textSecondary}
      />
      <AppText variant="detail" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

export default function MasteryChecklist({ tenseId }) {
  const { t } = useTranslation();
  const progress = useSelector(state => selectTenseProgress(state, tenseId));
  const isMastered = getTenseState(progress) === 'mastered';
  return (
    <View style={styles.container}>
      <MascotCard pose={isMastered ? 'cheer' : 'wave'}>
        <Row gap={spacing.sm}>
          <Illustration name="trophy" size={28} />
          <AppText
            role="heading"
            variant="label"
            color={palettes.gold.edge}
            style={styles.label}
          >
            {t(isMastered ? 'mastery.achieved' : 'mastery.goal')}
          </AppText>
        </Row>
        <ChecklistItem
          label={t('mastery.finishLesson')}
          isDone={progress.lessonCompleted}
        />
        <ChecklistItem
          label={t('mastery.reachScore', { score: MASTERY_SCORE })}
          isDone={hasMasteryScore(progress)}
        />
      </MascotCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'flex-end' },
  label: { flex: 1 },
});
