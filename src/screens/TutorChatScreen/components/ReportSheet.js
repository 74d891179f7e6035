import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  AppText,
  BottomSheet,
  Button,
  Notice,
} from '../../../components/shared';
import StatusMessage from '../../../components/StatusMessage';
import { colors, palettes } from '../../../config/theme';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { reportReply } from '../../../state/tutorThunks';

const REASON_ICONS = {
  wrong: 'close-circle-outline',
  confusing: 'help-circle-outline',
  unsafe: 'emoticon-sad-outline',
};

function Confirmation({ reason }) {
  const { t } = useTranslation();
  const message = t(
    reason === 'unsafe' ? 'tutor.report.sentUnsafe' : 'tutor.report.sent',
  );
  useAnnouncement(message);
  return (
    <StatusMessage
      pose={reason === 'unsafe' ? 'think' : 'wave'}
      title={t('tutor.report.thanks')}
      message={message}
    />
  );
}

function ReasonList({ pendingReason, onSelect }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="title">
        {t('tutor.report.title')}
      </AppText>
      <AppText variant="detail" color={colors.textSecondary}>
        {t('tutor.report.privacy')}
      </AppText>
      {Object.entries(REASON_ICONS).map(([reason, icon]) => (
        <Button
          key={reason}
          variant="outlined"
          icon={icon}
          label={t(`tutor.report.reasons.${reason}`)}
          isLoading={pendingReason === reason}
          disabled={pendingReason !== null}
          onPress={() => onSelect(reason)}
        />
      ))}
    </>
  );
}

export default function ReportSheet({ reply, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [{ status, reason }, setReport] = useState({ status: 'idle' });
  const isSent = status === 'sent';

  async function sendReport(selectedReason) {
    setReport({ status: 'sending', reason: selectedReason });
    const isReceived = await dispatch(reportReply(reply, selectedReason));
    setReport({
      status: isReceived ? 'sent' : 'failed',
      reason: selectedReason,
    });
  }

  return (
    <BottomSheet
      label={t('tutor.report.open')}
      onClose={onClose}
      footer={
        <>
          {status === 'failed' && (
            <Notice
              isAnnounced
              icon="wifi-off"
              message={t('tutor.report.failed')}
              palette={palettes.incorrect}
            />
          )}
          <Button
            variant={isSent ? 'filled' : 'plain'}
            icon={isSent ? 'check' : 'close'}
            label={t(isSent ? 'common.done' : 'common.close')}
            onPress={onClose}
          />
        </>
      }
    >
      {isSent ? (
        <Confirmation reason={reason} />
      ) : (
        <ReasonList
          pendingReason={status === 'sending' ? reason : null}
          onSelect={sendReport}
        />
      )}
    </BottomSheet>
  );
}
