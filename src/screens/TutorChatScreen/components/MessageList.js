import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { contentColumn, spacing } from '../../../config/theme';
import { selectMessages } from '../../../state/selectors/tutor';
import ConversationEnd from './ConversationEnd';
import QuestionBubble from './QuestionBubble';
import ReplyBubble from './ReplyBubble';
import Welcome from './Welcome';

// Each mascot is dozens of native views, so older replies go without one.
const MASCOT_MESSAGE_COUNT = 12;

export default function MessageList({ onReport }) {
  const messages = useSelector(selectMessages);
  const scrollView = useRef(null);
  const lastMessageOffset = useRef(0);

  // Scrolling to the end would hide the start of a reply that is taller than the list.
  function scrollToLastMessage() {
    scrollView.current?.scrollTo({
      y: lastMessageOffset.current,
      animated: false,
    });
  }

  function handleLastMessageLayout({ nativeEvent }) {
    lastMessageOffset.current = nativeEvent.layout.y - spacing.xs;
    scrollToLastMessage();
  }

  function renderMessage(message, index) {
    const isLast = index === messages.length - 1;
    return (
      <View
        key={message.id}
        onLayout={isLast ? handleLastMessageLayout : undefined}
      >
        {message.role === 'child' ? (
          <QuestionBubble message={message} />
        ) : (
          <ReplyBubble
            message={message}
            hasMascot={index >= messages.length - MASCOT_MESSAGE_COUNT}
            onReport={onReport}
          />
        )}
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={scrollToLastMessage}
      onContentSizeChange={scrollToLastMessage}
    >
      {messages.length === 0 && <Welcome />}
      {messages.map(renderMessage)}
      <ConversationEnd />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingBottom: spacing.lg,
  },
});
