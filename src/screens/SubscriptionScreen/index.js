import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CheckAgainButton from '../../components/CheckAgainButton';
import ManageButton from '../../components/ManageButton';
import RestoreButton from '../../components/RestoreButton';
import { Button, Screen, ScreenHeader } from '../../components/shared';
import useSubscriptionSummary from '../../hooks/useSubscriptionSummary';
import useThunkRunner from '../../hooks/useThunkRunner';
import SubscriptionCard from './components/SubscriptionCard';

export default function SubscriptionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSubscriptionSummary();
  const runner = useThunkRunner();

  return (
    <Screen header={<ScreenHeader title={t('subscription.title')} />}>
      <SubscriptionCard summary={summary} />
      {summary.canSubscribe && (
        <Button
          icon="lock-open-variant"
          label={t('subscription.seePlans')}
          onPress={() => navigation.navigate('Paywall')}
          {...runner.getButtonState('plans')}
        />
      )}
      {['unverified', 'confirming'].includes(summary.subscriptionState) && (
        <CheckAgainButton />
      )}
      <RestoreButton runner={runner} />
      <ManageButton runner={runner} />
    </Screen>
  );
}
