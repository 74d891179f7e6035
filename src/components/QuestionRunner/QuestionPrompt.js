import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { BLANK_MARKER } from '../../config/constants';
import { colors, fonts, palettes, spacing } from '../../config/theme';
import useAccessibilityFocus from '../../hooks/useAccessibilityFocus';
import useContentLanguage from '../../hooks/useContentLanguage';
import Mascot from '../Mascot';
import { AppText, Card, RichText, Row } from '../shared';

const BLANK_LINE = '________';

function useInstruction({ type, tenseIds, instructionKey }) {
  const { t } = useTranslation();
  const { getTenseTitles } = useContentLanguage();
  if (instructionKey) {
    return t(instructionKey);
  }
  if (type === 'choice') {
    return t('exercise.chooseAnswer');
  }
  const [first, second] = tenseIds.map(id => getTenseTitles(id).title);
  return second
    ? t('exercise.useEitherTense', { first, second })
    : t('exercise.useTense', { tense: first });
}

export default function QuestionPrompt({
  question,
  result,
  selectedOption,
  isCompact,
}) {
  const { t } = useTranslation();
  const instruction = useInstruction(question);
  const [textBefore, textAfter] = question.prompt.split(BLANK_MARKER);
  const hint = question.hint && ` (${question.hint})`;
  const spokenPrompt = `${textBefore}${t('exercise.blank')}${hint}${textAfter}`;
  const filledText = result ? question.answers[0] : selectedOption;
  const palette = result ? palettes.correct : palettes.blue;
  const heading = useAccessibilityFocus();

  return (
    <>
      <RichText
        ref={heading}
        role="heading"
        aria-label={`${instruction.replaceAll('**', '')}. ${spokenPrompt}`}
        variant={isCompact ? 'detail' : 'body'}
        color={palettes.neutral.edge}
        text={instruction}
      />
      <Row gap={spacing.sm}>
        {!isCompact && (
          <Mascot pose={result?.isCorrect ? 'cheer' : 'think'} width={92} />
        )}
        <Card
          accessible
          role="group"
          aria-label={spokenPrompt}
          testID="prompt"
          style={[styles.bubble, isCompact && styles.compactBubble]}
        >
          <AppText variant={isCompact ? 'sentence' : 'prompt'}>
            {textBefore}
            <Text
              style={[
                { color: palette.fill },
                filledText ? styles.filledBlank : styles.emptyBlank,
              ]}
            >
              {filledText ?? BLANK_LINE}
            </Text>
            {!result && <Text style={styles.hint}>{hint}</Text>}
            {textAfter}
          </AppText>
        </Card>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { flex: 1 },
  compactBubble: { paddingVertical: spacing.sm },
  emptyBlank: { fontFamily: fonts.extraBold, letterSpacing: -2 },
  filledBlank: { fontFamily: fonts.extraBold, textDecorationLine: 'underline' },
  hint: { color: colors.textSecondary, fontFamily: fonts.regular },
});
