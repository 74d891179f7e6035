import { AppState } from 'react-native';

const PROGRESS_INTERVAL_MS = 50;
const END_TIMEOUT_MARGIN_MS = 2000;

/** Loads and plays one file. `result` settles however the playback ends. */
function startPlayback(Sound, { path, basePath = '', speed = 1, onProgress }) {
  let resolveResult;
  const result = new Promise(resolve => {
    resolveResult = resolve;
  });
  let hasEnded = false;
  let progressTimerId;
  let endTimerId;

  function endPlayback(outcome) {
    hasEnded = true;
    clearInterval(progressTimerId);
    clearTimeout(endTimerId);
    // Neither call invokes the callback given to `play`.
    sound.stop();
    sound.release();
    resolveResult(outcome);
  }

  function reportProgress() {
    sound.getCurrentTime(seconds => {
      if (!hasEnded) {
        onProgress(seconds * 1000);
      }
    });
  }

  function handleLoad(error) {
    if (hasEnded) {
      // `release` did nothing while the file was loading.
      sound.release();
      return;
    }
    if (error) {
      endPlayback('failed');
      return;
    }
    // An interruption, such as a phone call, pauses without any callback.
    endTimerId = setTimeout(
      () => endPlayback('stopped'),
      (sound.getDuration() * 1000) / speed + END_TIMEOUT_MARGIN_MS,
    );
    if (onProgress) {
      progressTimerId = setInterval(reportProgress, PROGRESS_INTERVAL_MS);
    }
    sound.play(isSuccess => endPlayback(isSuccess ? 'finished' : 'failed'));
    // Android's setSpeed starts playback, and a later `play` drops its callback.
    if (speed !== 1) {
      sound.setSpeed(speed);
    }
  }

  const sound = new Sound(path, basePath, handleLoad);
  return { result, stop: () => endPlayback('stopped') };
}

/** Adapter over react-native-sound: one speech file and one effect at a time. */
export function createAudioPlayer(Sound) {
  let speech;
  let effect;

  // Without a category, the iOS silent switch mutes the lessons.
  Sound.setCategory('Playback');
  AppState.addEventListener('change', appState => {
    if (appState !== 'active') {
      speech?.stop();
      effect?.stop();
    }
  });

  return {
    /** @returns {Promise<'finished' | 'stopped' | 'failed'>} */
    play(path, { speed, onProgress } = {}) {
      speech?.stop();
      speech = startPlayback(Sound, { path, speed, onProgress });
      return speech.result;
    },

    stop() {
      speech?.stop();
    },

    /** @param {'correct' | 'incorrect' | 'finished'} name */
    playEffect(name) {
      effect?.stop();
      effect = startPlayback(Sound, {
        path: `${name}.mp3`,
        basePath: Sound.MAIN_BUNDLE,
      });
    },
  };
}
