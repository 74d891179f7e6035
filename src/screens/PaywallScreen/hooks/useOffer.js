import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadOffer } from '../../../state/purchaseThunks';
import { selectIsOnline } from '../../../state/selectors/network';

/** Loads the store's offer, again on each reconnection. `offer` is null while it loads. */
export default function useOffer() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [offer, setOffer] = useState(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setOffer(null);
    dispatch(loadOffer()).then(result => isCurrent && setOffer(result));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isOnline, reloadCount]);

  return { offer, reloadOffer: () => setReloadCount(count => count + 1) };
}
