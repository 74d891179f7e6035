import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../../state/selectors/network';
import {
  selectIsLimitReached,
  selectLastMessage,
} from '../../../state/selectors/tutor';
import LimitCard from './LimitCard';
import Suggestions from './Suggestions';
import ThinkingBubble from './ThinkingBubble';

/** What follows the last message: the thinking bubble, the limit message or suggestions. */
export default function ConversationEnd() {
  const lastMessage = useSelector(selectLastMessage);
  const isLimitReached = useSelector(selectIsLimitReached);
  const isOnline = useSelector(selectIsOnline);

  if (lastMessage?.status === 'sending') {
    return <ThinkingBubble />;
  }
  if (lastMessage?.kind === 'support') {
    return null;
  }
  if (isLimitReached) {
    return <LimitCard />;
  }
  if (!isOnline || lastMessage?.status === 'failed') {
    return null;
  }
  return <Suggestions key={lastMessage?.id} />;
}
