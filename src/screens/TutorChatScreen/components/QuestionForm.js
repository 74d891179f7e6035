import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, IconButton, Row } from '../../../components/shared';
import {
  colors,
  MAX_FONT_SCALE,
  palettes,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../config/theme';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { selectIsOnline } from '../../../state/selectors/network';
import { askQuestion } from '../../../state/tutorThunks';
import { MAX_QUESTION_LENGTH, parseQuestion } from '../../../utils/tutorChat';
import useCanAsk from '../hooks/useCanAsk';
import useDraft from '../hooks/useDraft';

const MIN_COUNTED_LENGTH = 250;

function LengthCounter({ length }) {
  const { t } = useTranslation();
  const isTooLong = length > MAX_QUESTION_LENGTH;
  useAnnouncement(isTooLong && t('tutor.form.tooLong'));
  return (
    <AppText
      variant="caption"
      color={isTooLong ? palettes.incorrect.edge : colors.textSecondary}
    >
      {length}/{MAX_QUESTION_LENGTH}
      {isTooLong && ` · ${t('tutor.form.tooLong')}`}
    </AppText>
  );
}

export default function QuestionForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const canAsk = useCanAsk();
  const { initialDraft, draft, updateDraft, clearDraft } = useDraft();
  const [isFocused, setIsFocused] = useState(false);
  const input = useRef(null);
  const question = parseQuestion(draft);
  const canSend = canAsk && question.isValid;

  function sendQuestion() {
    if (canSend) {
      dispatch(askQuestion(question.text));
      input.current.clear();
      clearDraft();
      // Closing the keyboard makes room for the reply.
      input.current.blur();
    }
  }

  return (
    <>
      {question.length >= MIN_COUNTED_LENGTH && (
        <LengthCounter length={question.length} />
      )}
      <Row gap={spacing.sm} style={styles.form}>
        <Row
          style={[
            styles.field,
            isFocused && styles.focusedField,
            !isOnline && styles.disabledField,
          ]}
        >
          {/* `value`, `maxLength` or a changing style would interrupt Chinese composition. */}
          <TextInput
            ref={input}
            multiline
            aria-label={t('tutor.form.label')}
            aria-disabled={!isOnline}
            editable={isOnline}
            defaultValue={initialDraft}
            placeholder={t('tutor.form.placeholder')}
            placeholderTextColor={colors.textSecondary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="send"
            submitBehavior="submit"
            style={styles.input}
            onChangeText={updateDraft}
            onSubmitEditing={sendQuestion}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </Row>
        <IconButton
          icon="send"
          label={t('tutor.form.send')}
          disabled={!canSend}
          color={canSend ? colors.textOnFill : palettes.blue.gradientStart}
          backgroundColor={canSend ? palettes.blue.fill : palettes.blue.tint}
          onPress={sendQuestion}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  form: { alignItems: 'flex-end' },
  field: {
    flex: 1,
    maxHeight: 104,
    marginVertical: -sizes.border,
    alignItems: 'stretch',
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.border,
    borderColor: colors.timelineAxis,
    borderRadius: radii.xl,
    backgroundColor: colors.background,
  },
  focusedField: { borderColor: palettes.blue.fill },
  disabledField: {
    borderColor: colors.border,
    backgroundColor: palettes.neutral.tint,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
