import { LEVELS } from '../config/constants';
import { DownloadError } from '../services/download';

// iOS cannot play a path with spaces or non-ASCII characters.
const AUDIO_FILE_NAME_PATTERN = /^[\w-]+\.\w+$/;

const isText = value => typeof value === 'string' && value !== '';
const isList = (value, isValidItem) =>
  Array.isArray(value) && value.every(item => item && isValidItem(item));

/** Audio URLs are content-addressed, so the file name identifies the content. */
export function getAudioFileName(audioUrl) {
  return audioUrl.split('?')[0].split('/').pop();
}

const isAudioFile = ({ url, sizeBytes, sha256 }) =>
  isText(url) &&
  AUDIO_FILE_NAME_PATTERN.test(getAudioFileName(url)) &&
  Number.isInteger(sizeBytes) &&
  isText(sha256);

const isQuestion = question =>
  isText(question.prompt) &&
  isList(question.options, isText) &&
  isList(question.answers, isText) &&
  question.answers.length > 0;

/** Throws unless `pack` is the expected pack and has what the screens read. */
export function validatePack(pack, { tenseId, version }) {
  const hasAudio = ({ audioUrl }) => audioUrls.has(audioUrl);
  const isSentence = sentence =>
    isText(sentence.text) &&
    isList(sentence.words, word => isText(word.text)) &&
    hasAudio(sentence);

  function checkField(name, isValid) {
    if (!isValid) {
      throw new DownloadError(
        'corrupt',
        `Pack ${tenseId} version ${version} has an invalid ${name}`,
      );
    }
  }

  checkField('tenseId', pack?.tenseId === tenseId);
  checkField('version', pack.version === version);
  checkField('sizeBytes', Number.isInteger(pack.sizeBytes));
  checkField('audioFiles', isList(pack.audioFiles, isAudioFile));
  const audioUrls = new Set(pack.audioFiles.map(({ url }) => url));
  checkField('explanationEn', isText(pack.explanationEn));
  checkField('explanationZh', isText(pack.explanationZh));
  checkField('explanationAudioUrl', audioUrls.has(pack.explanationAudioUrl));
  checkField(
    'patterns',
    isList(pack.patterns, ({ parts }) => Array.isArray(parts)),
  );
  checkField(
    'signalWords',
    isList(pack.signalWords, ({ textEn }) => isText(textEn)),
  );
  checkField('commonMistake', isText(pack.commonMistake?.right));
  checkField(
    'contrastTenses',
    isList(pack.contrastTenses, ({ patterns }) => Array.isArray(patterns)),
  );
  checkField('illustrations', Boolean(pack.illustrations));
  checkField('sentences', isList(pack.sentences, isSentence));
  checkField('scenes', isList(pack.scenes, isSentence));
  checkField('irregularVerbs', isList(pack.irregularVerbs, hasAudio));
  checkField(
    'questions',
    isList(pack.questions, item => isQuestion(item) && hasAudio(item)) &&
      LEVELS.every(level => pack.questions.some(item => item.level === level)),
  );
}
