import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Badge,
  Card,
  GradientFill,
  Row,
} from '../../../components/shared';
import StatusMessage from '../../../components/StatusMessage';
import { colors } from '../../../config/theme';
import { selectLastCheck } from '../../../state/selectors/entitlement';

function PlanDetails() {
  const { t } = useTranslation();
  const { plan, expiresAt, willRenew } = useSelector(selectLastCheck);
  const date = dayjs(expiresAt).format(t('parentCorner.dateFormat'));
  return (
    <AppText variant="label" style={styles.plan}>
      {t(willRenew ? 'subscription.renews' : 'subscription.ends', {
        plan: t(`paywall.plans.${plan}.name`),
        date,
      })}
    </AppText>
  );
}

/** `summary` comes from useSubscriptionSummary. */
export default function SubscriptionCard({ summary }) {
  const { subscriptionState, pose, title, message, label, icon, palette } =
    summary;
  return (
    <Card style={styles.card}>
      <GradientFill colors={[palette.tint, colors.card]} />
      <StatusMessage
        pose={pose}
        title={title}
        message={message}
        haloColor={colors.halo}
      >
        {subscriptionState === 'active' && <PlanDetails />}
        <Row style={styles.badge}>
          <Badge icon={icon} label={label} palette={palette} />
        </Row>
      </StatusMessage>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: 'hidden' },
  badge: { justifyContent: 'center' },
  plan: { textAlign: 'center' },
});
