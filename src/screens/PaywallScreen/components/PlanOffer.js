import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Notice, Skeleton } from '../../../components/shared';
import StoreButton from '../../../components/StoreButton';
import StoreResultNotice from '../../../components/StoreResultNotice';
import { palettes, spacing } from '../../../config/theme';
import useStoreName from '../../../hooks/useStoreName';
import { selectIsOnline } from '../../../state/selectors/network';
import useOffer from '../hooks/useOffer';
import PlanCard from './PlanCard';

const SKELETON_HEIGHTS = [76, 76, 60];

export default function PlanOffer({ runner, onPurchase }) {
  const { t } = useTranslation();
  const store = useStoreName();
  const isOnline = useSelector(selectIsOnline);
  const { offer, reloadOffer } = useOffer();
  const [chosenPlan, setChosenPlan] = useState(null);

  if (!isOnline) {
    return (
      <Notice
        isAnnounced
        icon="wifi-off"
        message={t('paywall.offline')}
        palette={palettes.neutral}
      />
    );
  }
  if (offer === null) {
    return <Skeleton heights={SKELETON_HEIGHTS} />;
  }
  if (!offer.canMakePayments) {
    return <StoreResultNotice result="blocked" />;
  }
  if (offer.products.length === 0) {
    return (
      <>
        <Notice
          isAnnounced
          icon="store-alert"
          message={t('paywall.pricesUnavailable', { store })}
          palette={palettes.gold}
        />
        <Button
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={reloadOffer}
        />
      </>
    );
  }

  const selectedProduct =
    offer.products.find(({ plan }) => plan === chosenPlan) ?? offer.products[0];
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('paywall.choosePlan')}
        style={styles.plans}
      >
        {offer.products.map(product => (
          <PlanCard
            key={product.plan}
            product={product}
            isSelected={product === selectedProduct}
            onPress={() => setChosenPlan(product.plan)}
          />
        ))}
      </View>
      <StoreButton
        runner={runner}
        name="purchase"
        icon="lock-open-variant"
        label={t('paywall.subscribe')}
        onPress={() => onPurchase(selectedProduct.plan)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
});
