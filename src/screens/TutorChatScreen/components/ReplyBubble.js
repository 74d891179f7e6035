import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, RichText, Row } from '../../../components/shared';
import { colors, palettes, radii, spacing } from '../../../config/theme';
import { parseReply, removeReplyMarkup } from '../../../utils/tutorChat';
import ReplyActions from './ReplyActions';
import TutorBubble from './TutorBubble';

const SUPPORT_PALETTE = palettes.gold;

function getMascotPose({ kind, verdict }) {
  if (verdict === 'correct') {
    return 'cheer';
  }
  return ['support', 'unknown'].includes(kind) ? 'think' : 'wave';
}

function SupportTitle() {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.sm} style={styles.supportTitle}>
      <Icon name="hand-heart" size={28} color={palettes.orange.fill} />
      <AppText
        variant="label"
        color={SUPPORT_PALETTE.edge}
        style={styles.supportTitleText}
      >
        {t('tutor.supportTitle')}
      </AppText>
    </Row>
  );
}

function ReplyText({ text, verdict }) {
  const { t } = useTranslation();
  // Green means correct, so it is kept for replies that checked a sentence.
  const { tint, edge } = verdict ? palettes.correct : palettes.blue;
  return (
    <View
      accessible
      role="group"
      aria-label={t('tutor.replyLabel', { text: removeReplyMarkup(text) })}
      testID="reply"
      style={styles.lines}
    >
      {parseReply(text).map((line, index) =>
        line.isExample ? (
          <View key={index} style={[styles.example, { backgroundColor: tint }]}>
            <RichText text={line.text} color={edge} />
          </View>
        ) : (
          <RichText key={index} text={line.text} />
        ),
      )}
    </View>
  );
}

function ReplyBubble({ message, hasMascot, onReport }) {
  const isSupport = message.kind === 'support';
  return (
    <TutorBubble
      pose={hasMascot && getMascotPose(message)}
      style={[styles.bubble, isSupport && styles.supportBubble]}
    >
      {isSupport && <SupportTitle />}
      <ReplyText text={message.text} verdict={message.verdict} />
      <ReplyActions reply={message} onReport={onReport} />
    </TutorBubble>
  );
}

export default memo(ReplyBubble);

const styles = StyleSheet.create({
  bubble: { flexGrow: 1, paddingBottom: 0 },
  supportBubble: {
    backgroundColor: SUPPORT_PALETTE.tint,
    borderColor: colors.star,
  },
  supportTitle: { paddingBottom: spacing.sm },
  supportTitleText: { flex: 1 },
  lines: { gap: spacing.sm },
  example: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});
