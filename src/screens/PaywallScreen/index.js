import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CheckAgainButton from '../../components/CheckAgainButton';
import LegalRows from '../../components/LegalRows';
import ManageButton from '../../components/ManageButton';
import RestoreButton from '../../components/RestoreButton';
import {
  AppText,
  Button,
  GradientFill,
  Notice,
  Screen,
  ScreenHeader,
} from '../../components/shared';
import StatusMessage from '../../components/StatusMessage';
import { colors, fonts, palettes, spacing } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import useStoreName from '../../hooks/useStoreName';
import useSubscriptionSummary from '../../hooks/useSubscriptionSummary';
import useThunkRunner from '../../hooks/useThunkRunner';
import { purchasePlan } from '../../state/purchaseThunks';
import PaywallHero from './components/PaywallHero';
import PlanOffer from './components/PlanOffer';

/** Replaces the offer once the family has paid, so that nobody pays twice. */
function PaidStatus({ summary, lockedRoute }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(summary.title);

  function leavePaywall() {
    if (lockedRoute) {
      navigation.replace(lockedRoute.name, lockedRoute.params);
    } else {
      navigation.goBack();
    }
  }

  const footer =
    summary.subscriptionState === 'active' ? (
      <Button
        icon="arrow-right-bold"
        label={t('common.continue')}
        palette={palettes.correct}
        onPress={leavePaywall}
      />
    ) : (
      <CheckAgainButton />
    );

  return (
    <Screen
      header={<ScreenHeader title={t('paywall.title')} />}
      footer={footer}
      background={<GradientFill colors={[summary.palette.tint, colors.card]} />}
    >
      <StatusMessage
        pose={summary.pose}
        title={summary.title}
        message={summary.message}
        haloColor={colors.halo}
      />
    </Screen>
  );
}

/** `lockedRoute`, if in its params, is the route to open after a purchase. */
export default function PaywallScreen({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStoreName();
  const summary = useSubscriptionSummary();
  const runner = useThunkRunner();

  async function startPurchase(plan) {
    const result = await runner.runThunk('purchase', purchasePlan(plan));
    if (result === 'cancelled' && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!summary.canSubscribe) {
    return (
      <PaidStatus summary={summary} lockedRoute={route.params?.lockedRoute} />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('paywall.title')} />}>
      <PaywallHero summary={summary} />
      {/* Google Play hides a paused or on-hold plan from the app, and would sell a second one. */}
      {summary.subscriptionState === 'ended' && (
        <>
          <Notice
            icon="information"
            message={t('paywall.lapsed')}
            palette={palettes.gold}
          />
          <ManageButton runner={runner} />
        </>
      )}
      <PlanOffer runner={runner} onPurchase={startPurchase} />
      <RestoreButton runner={runner} />
      {['renewalTerms', 'freeTerms'].map(key => (
        <AppText
          key={key}
          variant="caption"
          color={colors.textSecondary}
          style={styles.terms}
        >
          {t(`paywall.${key}`, { store })}
        </AppText>
      ))}
      <LegalRows />
      <Button
        isCompact
        variant="plain"
        label={t('paywall.dismiss')}
        onPress={() => navigation.goBack()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  terms: { fontFamily: fonts.regular, paddingHorizontal: spacing.xs },
});
