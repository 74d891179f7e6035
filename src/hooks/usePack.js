import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadPack } from '../state/packThunks';
import {
  selectPackContent,
  selectPackDownload,
} from '../state/selectors/packs';

/** Reads an installed pack from disk. `pack` is undefined until it has loaded. */
export default function usePack(tenseId) {
  const dispatch = useDispatch();
  const pack = useSelector(state => selectPackContent(state, tenseId));
  const isInstalled = useSelector(
    state => selectPackDownload(state, tenseId).isInstalled,
  );

  useEffect(() => {
    if (isInstalled && !pack) {
      dispatch(loadPack(tenseId));
    }
  }, [dispatch, tenseId, isInstalled, pack]);

  return { pack, isInstalled };
}
