import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenHeader } from '../../components/shared';
import ChatStatus from './components/ChatStatus';
import LanguageToggle from './components/LanguageToggle';
import MessageList from './components/MessageList';
import QuestionForm from './components/QuestionForm';
import ReportSheet from './components/ReportSheet';
import useChatAnnouncement from './hooks/useChatAnnouncement';
import useQuotaRefresh from './hooks/useQuotaRefresh';

export default function TutorChatScreen() {
  const { t } = useTranslation();
  const [reportedReply, setReportedReply] = useState(null);
  useQuotaRefresh();
  useChatAnnouncement();

  return (
    <Screen isScrollable={false} footer={<QuestionForm />}>
      <View style={styles.conversation}>
        <ScreenHeader title={t('home.tutor')}>
          <LanguageToggle />
        </ScreenHeader>
        <ChatStatus />
        <MessageList onReport={setReportedReply} />
      </View>
      {reportedReply && (
        <ReportSheet
          reply={reportedReply}
          onClose={() => setReportedReply(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The header is in this area, so with large text and the keyboard open the form stays visible.
  conversation: { flex: 1, overflow: 'hidden' },
});
