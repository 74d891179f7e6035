import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, radii, spacing } from '../../config/theme';
import useAccessibilityFocus from '../../hooks/useAccessibilityFocus';
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard';
import useSoundEffectOnMount from '../../hooks/useSoundEffectOnMount';
import { AppText, Button, Icon, Row, SlideUpView } from '../shared';
import SpeakerButton from '../SpeakerButton';
import { getVerdictName, VERDICTS } from './verdicts';

/** The verdict on an answer. `announcement` is what a screen reader says after the verdict. */
export default function FeedbackSheet({
  isCorrect,
  tenseId,
  audioUrl,
  announcement,
  onWhy,
  onContinue,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isGuarding = useDoubleTapGuard();
  const verdictName = getVerdictName(isCorrect);
  const { palette, icon } = VERDICTS[verdictName];
  const title = t(`exercise.verdicts.${verdictName}`);
  const heading = useAccessibilityFocus();
  useSoundEffectOnMount(verdictName);

  return (
    <SlideUpView
      testID="feedback"
      style={[
        styles.sheet,
        { backgroundColor: palette.tint, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap={spacing.sm}>
          <Icon name={icon} size={32} color={palette.edge} />
          <AppText
            ref={heading}
            role="heading"
            aria-label={`${title} ${announcement}`}
            variant="title"
            color={palette.edge}
            style={styles.title}
          >
            {title}
          </AppText>
          <SpeakerButton
            tenseId={tenseId}
            audioUrl={audioUrl}
            label={t('audio.playSentence')}
            palette={palette}
            idleColor={colors.card}
          />
        </Row>
        {children}
      </ScrollView>
      <Row canWrap gap={spacing.sm} style={styles.actions}>
        {onWhy && (
          <Button
            variant="outlined"
            icon="lightbulb-on"
            label={t('exercise.why')}
            disabled={isGuarding}
            style={styles.whyButton}
            onPress={onWhy}
          />
        )}
        <Button
          icon="arrow-right-bold"
          label={t(isCorrect ? 'common.continue' : 'common.gotIt')}
          palette={palette}
          disabled={isGuarding}
          style={styles.continueButton}
          onPress={onContinue}
        />
      </Row>
    </SlideUpView>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '80%',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  content: { ...contentColumn, gap: spacing.xs + 2, paddingTop: spacing.md },
  title: { flex: 1 },
  actions: { ...contentColumn, paddingVertical: spacing.md },
  whyButton: { flexGrow: 1 },
  continueButton: { flexGrow: 8 },
});
