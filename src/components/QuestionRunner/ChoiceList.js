import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { isAnswerCorrect } from '../../utils/grading';
import ChoiceButton from './ChoiceButton';
import { getOptionVerdictName } from './verdicts';

export default function ChoiceList({
  question,
  result,
  selectedOption,
  onSelect,
}) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('exercise.chooseAnswer')}
      style={styles.list}
    >
      {question.options.map(option => (
        <ChoiceButton
          key={option}
          label={option}
          isSelected={option === selectedOption}
          verdictName={
            result &&
            getOptionVerdictName({
              isCorrect: isAnswerCorrect(option, question.answers),
              isSelected: option === selectedOption,
            })
          }
          disabled={Boolean(result)}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm + 2 },
});
