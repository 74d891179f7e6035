import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { isAnswerCorrect } from '../../utils/grading';
import ChoiceButton from './ChoiceButton';
import { getOptionVerdictName } from './verdicts';

// More options than this do not fit above the feedback.
const MAX_OPTIONS_WITH_FEEDBACK = 3;

/** Where room is short, a `result` leaves only the options that it marks. */
export default function ChoiceList({
  question,
  result,
  selectedOption,
  isCompact,
  onSelect,
}) {
  const { t } = useTranslation();
  const choices = question.options.map(option => {
    const isSelected = option === selectedOption;
    const isCorrect = isAnswerCorrect(option, question.answers);
    return {
      label: option,
      isSelected,
      verdictName: result && getOptionVerdictName({ isCorrect, isSelected }),
    };
  });
  const hidesUnmarked =
    result && (isCompact || choices.length > MAX_OPTIONS_WITH_FEEDBACK);

  return (
    <View
      role="radiogroup"
      aria-label={t('exercise.chooseAnswer')}
      style={isCompact ? styles.compactList : styles.list}
    >
      {choices
        .filter(({ verdictName }) => verdictName || !hidesUnmarked)
        .map(choice => (
          <ChoiceButton
            key={choice.label}
            {...choice}
            isCompact={isCompact}
            disabled={Boolean(result)}
            onPress={() => onSelect(choice.label)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm + 2 },
  compactList: { gap: spacing.xs + 2 },
});
