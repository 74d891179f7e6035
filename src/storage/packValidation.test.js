import { createFakeServices } from '../../dev/createFakeServices';
import { SAMPLE_TENSE_IDS } from '../../dev/samplePack';
import { validatePack } from './packValidation';

function fetchPack(tenseId) {
  const { api } = createFakeServices();
  api.setInstallIdGetter(() => 'install-id');
  return api.getPack(tenseId, 1);
}

it.each(SAMPLE_TENSE_IDS)('accepts the sample pack of %s', async tenseId => {
  const pack = await fetchPack(tenseId);

  expect(() => validatePack(pack, { tenseId, version: 1 })).not.toThrow();
});

it.each([
  ['another tense', 'tenseId', pack => (pack.tenseId = 'pastPerfect')],
  ['another version', 'version', pack => (pack.version = 2)],
  [
    'an audio file named ".."',
    'audioFiles',
    pack => (pack.audioFiles[0].url = '/audio/..'),
  ],
  ['a null sentence', 'sentences', pack => pack.sentences.push(null)],
  [
    'unlisted audio',
    'questions',
    pack => (pack.questions[0].audioUrl = '/audio/other.mp3'),
  ],
  [
    'a question without answers',
    'questions',
    pack => (pack.questions[0].answers = []),
  ],
])('rejects %s and names the field %s', async (name, field, corruptPack) => {
  const pack = await fetchPack('pastSimple');
  corruptPack(pack);

  expect(() =>
    validatePack(pack, { tenseId: 'pastSimple', version: 1 }),
  ).toThrow(`Pack pastSimple version 1 has an invalid ${field}`);
});
