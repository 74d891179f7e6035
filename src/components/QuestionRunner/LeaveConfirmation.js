import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ConfirmDialog from '../ConfirmDialog';

/** Intercepts the close button, Android's back button and the iOS swipe. */
export default function LeaveConfirmation({ isRequired, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(isRequired, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  function leaveScreen() {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  }

  return (
    pendingAction && (
      <ConfirmDialog
        title={t('exercise.leave.title')}
        message={message}
        cancel={{
          label: t('exercise.leave.stay'),
          icon: 'play',
          onPress: () => setPendingAction(null),
        }}
        confirm={{
          label: t('exercise.leave.confirm'),
          icon: 'exit-run',
          onPress: leaveScreen,
        }}
      />
    )
  );
}
