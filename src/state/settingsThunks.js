import { v4 as createUuid } from 'uuid';
import { flushState } from './persistence';
import { selectSettings } from './selectors/settings';
import { firstLanguageChosen, installIdCreated } from './settingsSlice';

/** Call after rehydration, which replaces any earlier change. */
export const ensureInstallId = () => (dispatch, getState) => {
  if (selectSettings(getState()).installId === null) {
    dispatch(installIdCreated(createUuid()));
  }
};

/** Also starts the trial. */
export const chooseFirstLanguage =
  language =>
  (dispatch, getState, { clock }) => {
    dispatch(firstLanguageChosen({ language, chosenAt: clock.now() }));
    return dispatch(flushState());
  };

export const playSoundEffect =
  name =>
  (dispatch, getState, { audio }) => {
    if (selectSettings(getState()).isSoundEnabled) {
      audio.playEffect(name);
    }
  };
