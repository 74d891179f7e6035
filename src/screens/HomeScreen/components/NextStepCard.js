import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Illustration from '../../../components/Illustration';
import MasteryBanner from '../../../components/MasteryBanner';
import {
  AppText,
  IconCircle,
  RaisedPressable,
} from '../../../components/shared';
import { getTense } from '../../../config/tenses';
import { colors, palettes, spacing } from '../../../config/theme';
import { selectIsLocked } from '../../../state/selectors/access';
import { selectNextStep } from '../../../state/selectors/progress';

function LessonLink({ kind, tenseId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useSelector(state => selectIsLocked(state, { tenseId }));
  const caption = t(`home.nextStep.${kind}`);
  const tenseName = t(`tenses.${tenseId}`);

  return (
    <RaisedPressable
      label={`${caption}: ${tenseName}${isLocked ? `, ${t('locks.locked')}` : ''}`}
      faceStyle={styles.face}
      onPress={() => navigation.navigate('Lesson', { tenseId })}
    >
      <Illustration name={getTense(tenseId).illustration} size={46} />
      <View style={styles.text}>
        <AppText variant="caption" color={colors.textSecondary}>
          {caption}
        </AppText>
        <AppText variant="heading" maxFontSizeMultiplier={1.5}>
          {tenseName}
        </AppText>
      </View>
      <IconCircle
        icon={isLocked ? 'lock' : 'play'}
        color={colors.textOnFill}
        backgroundColor={(isLocked ? palettes.gold : palettes.correct).fill}
      />
    </RaisedPressable>
  );
}

export default function NextStepCard() {
  const nextStep = useSelector(selectNextStep);
  return nextStep ? <LessonLink {...nextStep} /> : <MasteryBanner />;
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
