import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { palettes } from '../config/theme';
import {
  selectEntitlementStatus,
  selectHasPendingPurchase,
  selectLastCheck,
  selectTrialDaysLeft,
} from '../state/selectors/entitlement';

const APPEARANCES = {
  trial: { icon: 'timer-sand', palette: palettes.blue, pose: 'wave' },
  active: { icon: 'check-decagram', palette: palettes.correct, pose: 'cheer' },
  unverified: { icon: 'wifi-off', palette: palettes.gold, pose: 'offline' },
  confirming: { icon: 'cloud-sync', palette: palettes.gold, pose: 'think' },
  trialEnded: { icon: 'lock', palette: palettes.gold, pose: 'locked' },
  ended: { icon: 'lock', palette: palettes.gold, pose: 'locked' },
};

function selectSubscriptionState(state) {
  const status = selectEntitlementStatus(state);
  if (status !== 'active' && selectHasPendingPurchase(state)) {
    return 'confirming';
  }
  if (status === 'expired') {
    return selectLastCheck(state)?.plan ? 'ended' : 'trialEnded';
  }
  return status;
}

/** Describes the subscription to a parent. `subscriptionState` is a key of APPEARANCES. */
export default function useSubscriptionSummary() {
  const { t } = useTranslation();
  const subscriptionState = useSelector(selectSubscriptionState);
  const dayCount = useSelector(selectTrialDaysLeft);
  const labelKey =
    subscriptionState === 'trial' && dayCount === 1
      ? 'subscription.lastTrialDay'
      : `subscription.states.${subscriptionState}.label`;

  return {
    subscriptionState,
    canSubscribe: ['trial', 'trialEnded', 'ended'].includes(subscriptionState),
    label: t(labelKey, { dayCount }),
    title: t(`subscription.states.${subscriptionState}.title`),
    message: t(`subscription.states.${subscriptionState}.message`),
    ...APPEARANCES[subscriptionState],
  };
}
