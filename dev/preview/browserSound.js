const MAIN_BUNDLE = '/bundle';
const BUNDLED_URLS = import.meta.glob('./*.mp3', {
  base: '../../src/assets/sounds',
  query: '?url',
  import: 'default',
  eager: true,
});

/** A stand-in for react-native-sound that plays through an audio element. */
export function createBrowserSound(rnfs) {
  const createSourceUrl = async (path, basePath) =>
    basePath === MAIN_BUNDLE
      ? BUNDLED_URLS[`./${path}`]
      : URL.createObjectURL(new Blob([rnfs.readBytes(path)]));

  return class BrowserSound {
    static MAIN_BUNDLE = MAIN_BUNDLE;

    /** Each playback so far, as `{ path, element }`. */
    static playbacks = [];

    static setCategory() {}

    element = new Audio();

    constructor(path, basePath, onLoad) {
      this.path = path;
      this.element.onloadeddata = () => onLoad(null);
      this.element.onerror = () => onLoad(this.element.error);
      createSourceUrl(path, basePath).then(url => {
        this.element.src = url;
      }, onLoad);
    }

    play(onEnd) {
      BrowserSound.playbacks.push(this);
      this.element.onended = () => onEnd(true);
      this.element.play().catch(() => onEnd(false));
    }

    setSpeed(speed) {
      this.element.playbackRate = speed;
    }

    stop() {
      this.element.pause();
    }

    release() {
      URL.revokeObjectURL(this.element.src);
    }

    getDuration() {
      return this.element.duration;
    }

    getCurrentTime(callback) {
      callback(this.element.currentTime);
    }
  };
}
