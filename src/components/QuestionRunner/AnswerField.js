import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Icon, TextField } from '../shared';
import { getVerdictName, VERDICTS } from './verdicts';

const MAX_ANSWER_LENGTH = 80;

// Some Android keyboards ignore autoCorrect, but none offers suggestions for this type. Unlike
// secureTextEntry, it shows the text.
const KEYBOARD_TYPE = Platform.select({
  android: 'visible-password',
  default: 'ascii-capable',
});

/** `ref` receives { setText }, for the word bank. */
export default function AnswerField({ ref, result, onChangeText, onSubmit }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const verdict = result && VERDICTS[getVerdictName(result.isCorrect)];

  function changeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  useImperativeHandle(ref, () => ({ setText: changeText }));

  return (
    <TextField
      label={t('exercise.typeAnswer')}
      variant="label"
      palette={verdict?.palette}
      trailing={
        verdict && (
          <Icon name={verdict.icon} size={26} color={verdict.palette.edge} />
        )
      }
      style={styles.field}
      value={text}
      readOnly={Boolean(result)}
      maxLength={MAX_ANSWER_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      keyboardType={KEYBOARD_TYPE}
      enterKeyHint="done"
      onChangeText={changeText}
      onSubmitEditing={onSubmit}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
