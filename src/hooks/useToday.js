import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { getLocalDate } from '../utils/calendar';
import useServices from './useServices';

/** Returns the local date as YYYY-MM-DD, read again on focus and on return to the foreground. */
export default function useToday() {
  const { clock } = useServices();
  const [today, setToday] = useState(() => getLocalDate(clock.now()));

  useFocusEffect(
    useCallback(() => {
      const updateToday = () => setToday(getLocalDate(clock.now()));
      updateToday();
      const subscription = AppState.addEventListener('change', updateToday);
      return () => subscription.remove();
    }, [clock]),
  );

  return today;
}
