import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { palettes } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import { readClock } from '../../state/entitlementThunks';
import { LOCKOUT_SECONDS } from '../../state/gateSlice';
import { selectLockoutSeconds } from '../../state/selectors/gate';
import { AppText, ProgressBar } from '../shared';
import StatusMessage from '../StatusMessage';

export default function Lockout() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const seconds = useSelector(selectLockoutSeconds);
  const countdown = t('gate.lockout.countdown', { seconds });
  useAnnouncement(t('gate.lockout.message'));

  useEffect(() => {
    const timer = setInterval(() => dispatch(readClock()), 1000);
    return () => clearInterval(timer);
  }, [dispatch]);

  return (
    <StatusMessage
      pose="sleep"
      title={t('gate.lockout.title')}
      message={t('gate.lockout.message')}
    >
      <ProgressBar
        label={countdown}
        fraction={seconds / LOCKOUT_SECONDS}
        color={palettes.blue.fill}
      />
      <AppText
        variant="heading"
        color={palettes.blue.edge}
        style={styles.countdown}
      >
        {countdown}
      </AppText>
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  countdown: { textAlign: 'center' },
});
