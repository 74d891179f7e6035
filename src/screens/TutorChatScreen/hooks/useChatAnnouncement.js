import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { selectLastMessage } from '../../../state/selectors/tutor';
import { removeReplyMarkup } from '../../../utils/tutorChat';

function describeMessage({ role, text, status, failure }, t) {
  if (role === 'tutor') {
    return removeReplyMarkup(text);
  }
  if (failure === 'limit') {
    return `${t('tutor.remaining', { count: 0 })}\n${t('tutor.failures.limit')}`;
  }
  return t(
    status === 'failed' ? `tutor.failures.${failure}` : 'tutor.thinking',
  );
}

/** Has the screen reader follow the latest question, apart from stored history. */
export default function useChatAnnouncement() {
  const { t } = useTranslation();
  const message = useSelector(selectLastMessage);
  const [initialMessage] = useState(message);
  const isHistory =
    message?.id === initialMessage?.id &&
    message?.status === initialMessage?.status;
  useAnnouncement(!isHistory && describeMessage(message, t));
}
