import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PatternParts from '../../../components/PatternParts';
import { Card, RichText, Row } from '../../../components/shared';
import SpeakerButton from '../../../components/SpeakerButton';
import Timeline from '../../../components/Timeline';
import { colors, spacing } from '../../../config/theme';
import useContentLanguage from '../../../hooks/useContentLanguage';

/** In Chinese the English text is shown too, because it is what the speaker reads aloud. */
export default function ExplanationCard({ pack, palette, speed }) {
  const { t } = useTranslation();
  const { isChinese } = useContentLanguage();
  return (
    <Card style={styles.card}>
      {isChinese && <RichText text={pack.explanationZh} />}
      <Row gap={spacing.sm} style={styles.explanation}>
        <View style={styles.text}>
          <RichText
            text={pack.explanationEn}
            variant={isChinese ? 'detail' : 'body'}
            color={isChinese ? colors.textSecondary : colors.text}
          />
        </View>
        <SpeakerButton
          tenseId={pack.tenseId}
          audioUrl={pack.explanationAudioUrl}
          speed={speed}
          label={t('audio.playExplanation')}
          palette={palette}
        />
      </Row>
      <Timeline tenseId={pack.tenseId} />
      <PatternParts parts={pack.patterns[0].parts} style={styles.pattern} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  explanation: { alignItems: 'flex-start' },
  text: { flex: 1 },
  pattern: { justifyContent: 'center' },
});
