import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PatternParts from '../../../components/PatternParts';
import { Card, Columns, RichText, Row } from '../../../components/shared';
import SpeakerButton from '../../../components/SpeakerButton';
import Timeline from '../../../components/Timeline';
import { colors, radii, spacing } from '../../../config/theme';
import useContentLanguage from '../../../hooks/useContentLanguage';

const SENTENCE_BOUNDARY = /(?<=[.!?]) /;

/**
 * The picture comes first, for a child who reads little. In Chinese the English text is shown too,
 * because it is what the speaker reads aloud.
 */
export default function ExplanationCard({ pack, palette, speed }) {
  const { t } = useTranslation();
  const { isChinese } = useContentLanguage();
  const [firstSentence, ...otherSentences] =
    pack.explanationEn.split(SENTENCE_BOUNDARY);
  const englishProps = isChinese
    ? { variant: 'detail', color: colors.textSecondary }
    : {};
  return (
    <Card style={styles.card}>
      <Columns gap={spacing.sm} alignItems="center">
        <View style={[styles.picture, { backgroundColor: palette.tint }]}>
          <Timeline tenseId={pack.tenseId} />
        </View>
        <View style={styles.explanation}>
          {isChinese && <RichText text={pack.explanationZh} />}
          <Row gap={spacing.xs} style={styles.spokenText}>
            <View style={styles.text}>
              <RichText text={firstSentence} {...englishProps} />
            </View>
            <SpeakerButton
              tenseId={pack.tenseId}
              audioUrl={pack.explanationAudioUrl}
              speed={speed}
              label={t('audio.playExplanation')}
              palette={palette}
            />
          </Row>
          {otherSentences.length > 0 && (
            <RichText text={otherSentences.join(' ')} {...englishProps} />
          )}
          <PatternParts parts={pack.patterns[0].parts} />
        </View>
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs + 2 },
  picture: { padding: spacing.sm, borderRadius: radii.md },
  explanation: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs + 2,
    paddingBottom: spacing.xs + 2,
  },
  spokenText: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
