import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { Button, Notice } from '../../../components/shared';
import { palettes } from '../../../config/theme';
import { progressReset } from '../../../state/actions';

export default function ResetProgress() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [step, setStep] = useState('idle');

  function resetProgress() {
    dispatch(progressReset());
    setStep('done');
  }

  if (step === 'done') {
    return (
      <Notice
        isAnnounced
        icon="check-circle"
        message={t('reset.done')}
        palette={palettes.correct}
      />
    );
  }
  return (
    <>
      <Button
        isCompact
        variant="outlined"
        icon="restart"
        label={t('reset.action')}
        palette={palettes.incorrect}
        onPress={() => setStep('confirming')}
      />
      {step === 'confirming' && (
        <ConfirmDialog
          title={t('reset.title')}
          message={t('reset.message')}
          cancel={{
            label: t('reset.cancel'),
            icon: 'star',
            onPress: () => setStep('idle'),
          }}
          confirm={{
            label: t('reset.confirm'),
            icon: 'delete',
            onPress: resetProgress,
          }}
        />
      )}
    </>
  );
}
