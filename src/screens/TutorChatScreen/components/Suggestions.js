import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Icon,
  RaisedPressable,
  RichText,
  Row,
} from '../../../components/shared';
import { palettes, sizes, spacing } from '../../../config/theme';
import useDoubleTapGuard from '../../../hooks/useDoubleTapGuard';
import {
  selectMessages,
  selectTutorLanguage,
} from '../../../state/selectors/tutor';
import { askQuestion } from '../../../state/tutorThunks';
import { listSuggestions } from '../../../utils/tutorChat';

const { tint, edge, gradientStart } = palettes.purple;

export default function Suggestions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const messages = useSelector(selectMessages);
  const language = useSelector(selectTutorLanguage);
  const isGuarding = useDoubleTapGuard();
  const starters = Object.values(
    t('tutor.starters', { lng: language, returnObjects: true }),
  );

  return (
    <Row
      canWrap
      role="group"
      aria-label={t('tutor.suggestions')}
      gap={spacing.sm}
      style={messages.length === 0 ? styles.starters : styles.followUps}
    >
      {listSuggestions(messages, starters, language).map(question => (
        <RaisedPressable
          key={question}
          label={question}
          disabled={isGuarding}
          faceColor={tint}
          edgeColor={gradientStart}
          style={styles.chip}
          faceStyle={styles.face}
          onPress={() => dispatch(askQuestion(question))}
        >
          <Icon name="chat-question" size={18} color={edge} />
          <RichText
            variant="caption"
            color={edge}
            style={styles.label}
            text={question}
          />
        </RaisedPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  starters: { justifyContent: 'center' },
  followUps: { justifyContent: 'flex-end' },
  chip: { maxWidth: '100%' },
  face: {
    minHeight: sizes.touchTarget - sizes.edge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 0,
  },
  label: { flexShrink: 1, fontSize: 16, lineHeight: 22 },
});
