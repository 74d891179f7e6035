import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import StatusMessage from '../../../components/StatusMessage';
import { selectIsOnline } from '../../../state/selectors/network';

export default function Welcome() {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  return (
    <StatusMessage
      pose={isOnline ? 'wave' : 'offline'}
      title={t('tutor.welcome.title')}
      message={t(isOnline ? 'tutor.welcome.message' : 'tutor.welcome.offline')}
    />
  );
}
