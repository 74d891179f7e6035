import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { AppText, Icon, IconButton, Row } from '../../../components/shared';
import { getTense } from '../../../config/tenses';
import { colors, sizes, spacing } from '../../../config/theme';

function LessonShortcut({ tenseId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const color = getTense(tenseId).palette.edge;
  const label = t('tutor.openLesson', { tense: t(`tenses.${tenseId}`) });
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.shortcut, pressed && styles.pressed]}
      onPress={() => navigation.navigate('Lesson', { tenseId })}
    >
      <Icon name="book-open-page-variant" color={color} />
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

export default function ReplyActions({ reply, onReport }) {
  const { t } = useTranslation();
  const { tenseId, isReported } = reply;
  return (
    <Row gap={0} style={styles.actions}>
      {tenseId && <LessonShortcut tenseId={tenseId} />}
      <IconButton
        icon={isReported ? 'flag' : 'flag-outline'}
        label={t(isReported ? 'tutor.report.reported' : 'tutor.report.open')}
        color={colors.textSecondary}
        backgroundColor="transparent"
        disabled={isReported}
        onPress={() => onReport(reply)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', marginRight: -spacing.sm },
  shortcut: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1, fontSize: 16, lineHeight: 22 },
});
