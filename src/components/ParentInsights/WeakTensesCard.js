import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTense } from '../../config/tenses';
import { spacing } from '../../config/theme';
import { AppText, Card, ProgressBar } from '../shared';
import TenseName from '../TenseName';
import TitleRow from '../TitleRow';

function WeakTense({ tenseId, answerCount, correctCount, accuracy }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tense}>
      <TitleRow
        note={t('insights.weakTenses.score', { correctCount, answerCount })}
      >
        <TenseName tenseId={tenseId} variant="label" />
      </TitleRow>
      <ProgressBar
        label={t(`tenses.${tenseId}`)}
        fraction={accuracy}
        color={getTense(tenseId).palette.fill}
        style={styles.bar}
      />
    </View>
  );
}

/** `tenses` is the return value of listWeakTenses. */
export default function WeakTensesCard({ tenses }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('insights.weakTenses.title')}
      </AppText>
      {tenses.map(tense => (
        <WeakTense key={tense.tenseId} {...tense} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tense: { gap: spacing.xs },
  bar: { height: 10 },
});
