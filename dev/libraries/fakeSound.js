const DURATION_SECONDS = 2;

/**
 * A stand-in for react-native-sound 0.13 that behaves as it does on `platform`.
 * A sound plays until the test calls its `finish`. `canLoad(path)` returns a
 * promise of whether the file can be decoded.
 */
export function createFakeSound({ platform, canLoad }) {
  const isAndroid = platform === 'android';

  return class FakeSound {
    static MAIN_BUNDLE = isAndroid ? '' : '/bundle';
    static category = null;
    static instances = [];

    static setCategory(category) {
      FakeSound.category = category;
    }

    static getPlaying = () =>
      FakeSound.instances.filter(sound => sound.isAudible);

    hasPlayer = false;
    isAudible = false;
    speed = 1;
    positionSeconds = 0;

    constructor(path, basePath, onLoad) {
      this.path = basePath ? `${basePath}/${path}` : path;
      FakeSound.instances.push(this);
      canLoad(this.path).then(isLoaded => {
        this.hasPlayer = isLoaded;
        const error = isAndroid ? { code: -1 } : { code: 'ENSOSSTATUSERROR' };
        onLoad(isLoaded ? null : error);
      });
    }

    play(onEnd) {
      if (!this.hasPlayer) {
        onEnd(false);
      } else if (!(isAndroid && this.isAudible)) {
        this.isAudible = true;
        this.onEnd = onEnd;
      }
    }

    setSpeed(speed) {
      this.speed = speed;
      this.isAudible ||= isAndroid && this.hasPlayer;
    }

    stop() {
      this.isAudible = false;
    }

    release() {
      this.isAudible = false;
      this.hasPlayer = false;
    }

    getDuration() {
      return this.hasPlayer ? DURATION_SECONDS : -1;
    }

    getCurrentTime(callback) {
      if (this.hasPlayer) {
        const { positionSeconds } = this;
        Promise.resolve().then(() => callback(positionSeconds));
      }
    }

    /** Simulates the end of the file. */
    finish() {
      this.isAudible = false;
      this.onEnd?.(true);
    }
  };
}
