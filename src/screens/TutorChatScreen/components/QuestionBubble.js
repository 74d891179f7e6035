import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, Button, Icon, Row } from '../../../components/shared';
import { colors, palettes, radii, spacing } from '../../../config/theme';
import useDoubleTapGuard from '../../../hooks/useDoubleTapGuard';
import { selectIsLimitReached } from '../../../state/selectors/tutor';
import { askQuestion } from '../../../state/tutorThunks';
import useCanAsk from '../hooks/useCanAsk';

function Failure({ message: { id, text, failure } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLimitReached = useSelector(selectIsLimitReached);
  const canAsk = useCanAsk();
  const isGuarding = useDoubleTapGuard();
  const isLimitFailure = failure === 'limit';
  const color = (isLimitFailure ? palettes.purple : palettes.incorrect).edge;

  return (
    <>
      <Row gap={spacing.xs} style={styles.failure}>
        <Icon
          name={isLimitFailure ? 'sleep' : 'alert-circle'}
          size={18}
          color={color}
        />
        <AppText variant="caption" color={color} style={styles.failureText}>
          {t(`tutor.failures.${failure}`)}
        </AppText>
      </Row>
      {!isLimitReached && (
        <Button
          isCompact
          variant="outlined"
          icon="refresh"
          label={t('common.tryAgain')}
          aria-label={`${t('common.tryAgain')}: ${text}`}
          isDisabled={!canAsk}
          disabled={!canAsk || isGuarding}
          onPress={() => dispatch(askQuestion(text, id))}
        />
      )}
    </>
  );
}

function QuestionBubble({ message }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.bubble}>
        <AppText
          aria-label={t('tutor.questionLabel', { text: message.text })}
          color={colors.textOnFill}
        >
          {message.text}
        </AppText>
      </View>
      {message.status === 'failed' && <Failure message={message} />}
    </View>
  );
}

export default memo(QuestionBubble);

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', gap: spacing.xs + 2 },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.lg,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: palettes.blue.fill,
  },
  failure: { maxWidth: '100%' },
  failureText: { flexShrink: 1 },
});
