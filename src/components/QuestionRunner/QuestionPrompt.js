import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { BLANK_MARKER } from '../../config/constants';
import { colors, fonts, palettes, sizes, spacing } from '../../config/theme';
import useAccessibilityFocus from '../../hooks/useAccessibilityFocus';
import useContentLanguage from '../../hooks/useContentLanguage';
import useIsWideLayout from '../../hooks/useIsWideLayout';
import { removeBoldMarkers } from '../../utils/markup';
import Mascot from '../Mascot';
import { AppText, Card, RichText, Row } from '../shared';

const BLANK_LINE = '________';
const TAIL_SIZE = 16;
// A longer sentence is set smaller, so that its options stay in view on a phone.
const MAX_LARGE_PROMPT_LENGTH = 44;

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
  const isWide = useIsWideLayout();
  const isLong = !isWide && question.prompt.length > MAX_LARGE_PROMPT_LENGTH;
  const heading = useAccessibilityFocus();

  return (
    <>
      <RichText
        ref={heading}
        role="heading"
        aria-label={`${removeBoldMarkers(instruction)}. ${spokenPrompt}`}
        variant={isCompact ? 'detail' : 'body'}
        color={palettes.neutral.edge}
        text={instruction}
      />
      <Row gap={spacing.sm}>
        {!isCompact && (
          <Mascot
            pose={result?.isCorrect ? 'cheer' : 'think'}
            width={isWide ? 128 : 92}
          />
        )}
        <Card
          accessible
          role="group"
          aria-label={spokenPrompt}
          testID="prompt"
          style={[styles.bubble, isCompact && styles.compactBubble]}
        >
          {!isCompact && <View style={styles.tail} />}
          <AppText variant={isCompact || isLong ? 'sentence' : 'prompt'}>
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
  tail: {
    position: 'absolute',
    top: '50%',
    left: -TAIL_SIZE / 2 - 1,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    marginTop: -TAIL_SIZE / 2,
    borderLeftWidth: sizes.border,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    transform: [{ rotate: '45deg' }],
  },
  compactBubble: { paddingVertical: spacing.sm },
  emptyBlank: { fontFamily: fonts.extraBold, letterSpacing: -2 },
  filledBlank: { fontFamily: fonts.extraBold, textDecorationLine: 'underline' },
  hint: { color: colors.textSecondary, fontFamily: fonts.regular },
});
