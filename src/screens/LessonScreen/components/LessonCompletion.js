import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import MasteryBanner from '../../../components/MasteryBanner';
import { Notice } from '../../../components/shared';
import { palettes, sizes } from '../../../config/theme';
import { selectTenseProgress } from '../../../state/selectors/progress';
import { getTenseState } from '../../../utils/mastery';

export default function LessonCompletion({ tenseId }) {
  const { t } = useTranslation();
  const progress = useSelector(state => selectTenseProgress(state, tenseId));

  if (getTenseState(progress) === 'mastered') {
    return <MasteryBanner tenseId={tenseId} />;
  }
  // The height is reserved, so the notice appears without moving the end of the content.
  return (
    <View style={styles.slot}>
      {progress.lessonCompleted && (
        <Notice
          icon="check-circle"
          message={t('lesson.completed')}
          palette={palettes.correct}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { minHeight: sizes.touchTarget },
});
