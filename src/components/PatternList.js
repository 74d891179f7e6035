import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import PatternParts from './PatternParts';
import SentenceWords from './SentenceWords';
import { AppText, Icon, Row } from './shared';

export const FORM_ICONS = {
  statement: 'thumb-up',
  negative: 'hand-back-right',
  question: 'help-circle',
};

/** The statement, negative or question pattern of a tense, with its example. */
export function Pattern({ form, parts, example }) {
  const { t } = useTranslation();
  return (
    <View style={styles.pattern}>
      <Row gap={spacing.xs + 2}>
        <Icon name={FORM_ICONS[form]} size={18} color={colors.textSecondary} />
        <AppText variant="caption" color={colors.textSecondary}>
          {t(`forms.${form}`)}
        </AppText>
      </Row>
      <PatternParts parts={parts} />
      <SentenceWords words={example} />
    </View>
  );
}

export default function PatternList({ patterns }) {
  return patterns.map(pattern => <Pattern key={pattern.form} {...pattern} />);
}

const styles = StyleSheet.create({
  pattern: { gap: spacing.xs + 2 },
});
