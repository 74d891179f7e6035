import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VERDICTS } from '../../../components/QuestionRunner/verdicts';
import { AppText, Icon, RichText, Row } from '../../../components/shared';
import { radii, spacing } from '../../../config/theme';
import useContentLanguage from '../../../hooks/useContentLanguage';

function MarkedSentence({ verdictName, text }) {
  const { t } = useTranslation();
  const { icon, palette } = VERDICTS[verdictName];
  return (
    <Row
      accessible
      role="group"
      aria-label={`${t(`exercise.marks.${verdictName}`)}: ${text}`}
      gap={spacing.sm}
      style={[styles.row, { backgroundColor: palette.tint }]}
    >
      <Icon name={icon} color={palette.edge} />
      <AppText
        variant="label"
        color={palette.edge}
        style={[styles.text, verdictName === 'incorrect' && styles.struckText]}
      >
        {text}
      </AppText>
    </Row>
  );
}

export default function CommonMistake({ mistake }) {
  const { selectText } = useContentLanguage();
  return (
    <>
      <MarkedSentence verdictName="incorrect" text={mistake.wrong} />
      <MarkedSentence verdictName="correct" text={mistake.right} />
      <RichText
        text={selectText(mistake.explanationEn, mistake.explanationZh)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.md, padding: spacing.md },
  text: { flex: 1 },
  struckText: { textDecorationLine: 'line-through' },
});
