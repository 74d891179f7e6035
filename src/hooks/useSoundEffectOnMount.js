import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { playSoundEffect } from '../state/settingsThunks';

export default function useSoundEffectOnMount(name) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(playSoundEffect(name));
  }, [dispatch, name]);
}
