import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { selectDraft } from '../../../state/selectors/tutor';
import { draftSaved } from '../../../state/tutorSlice';

// Each save rewrites the stored chat history, so it waits for a pause in typing.
const SAVE_DELAY_MS = 400;

/** Tracks the text of an uncontrolled field, and keeps it across navigation and restarts. */
export default function useDraft() {
  const dispatch = useDispatch();
  const store = useStore();
  const [initialDraft] = useState(() => selectDraft(store.getState()));
  const [draft, setDraft] = useState(initialDraft);
  const latestDraft = useRef(initialDraft);

  const saveDraft = useCallback(() => {
    dispatch(draftSaved(latestDraft.current));
  }, [dispatch]);

  useEffect(() => {
    const timer = setTimeout(saveDraft, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, saveDraft]);

  useEffect(() => saveDraft, [saveDraft]);

  function updateDraft(text) {
    latestDraft.current = text;
    setDraft(text);
  }

  function clearDraft() {
    updateDraft('');
    saveDraft();
  }

  return { initialDraft, draft, updateDraft, clearDraft };
}
