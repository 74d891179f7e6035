import { buildSamplePack, SAMPLE_TENSE_IDS } from './samplePack';

// The header of a mono, 8-bit, 8 kHz WAV file with 8,000 samples.
const WAV_HEADER =
  'UklGRmQfAABXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YUAfAAA=';
const WAV_SIZE_BYTES = 8044;
const SILENT_SAMPLE = 128;

/** One second of near silence, whose bytes differ for each `url`. */
function buildAudio(url) {
  const bytes = new Uint8Array(WAV_SIZE_BYTES).fill(SILENT_SAMPLE);
  bytes.set(Array.from(atob(WAV_HEADER) + url, text => text.charCodeAt(0)));
  return bytes;
}

function listAudioUrls(pack) {
  const { sentences, questions, scenes, irregularVerbs } = pack;
  const items = [...sentences, ...questions, ...scenes, ...irregularVerbs];
  return [
    ...new Set([pack.explanationAudioUrl, ...items.map(item => item.audioUrl)]),
  ];
}

const getSizeBytes = pack => listAudioUrls(pack).length * WAV_SIZE_BYTES;

/** The pack and audio endpoints of the fake server. */
export function createFakePackRoutes(computeSha256) {
  const packs = new Map(
    SAMPLE_TENSE_IDS.map(tenseId => [tenseId, buildSamplePack(tenseId)]),
  );

  async function getPack(tenseId) {
    const pack = packs.get(tenseId);
    if (!pack) {
      return { status: 404, body: { code: 'not_found', detail: 'Not found.' } };
    }
    const audioFiles = await Promise.all(
      listAudioUrls(pack).map(async url => ({
        url,
        sizeBytes: WAV_SIZE_BYTES,
        sha256: await computeSha256(buildAudio(url)),
      })),
    );
    const body = { sizeBytes: getSizeBytes(pack), audioFiles, ...pack };
    return { status: 200, body };
  }

  const getCatalog = () => ({
    status: 200,
    body: {
      packs: [...packs.values()].map(pack => ({
        tenseId: pack.tenseId,
        version: pack.version,
        sizeBytes: getSizeBytes(pack),
      })),
    },
  });

  return {
    routes: [
      [/^GET \/packs$/, getCatalog],
      [/^GET \/packs\/(\w+)$/, (request, tenseId) => getPack(tenseId)],
      [
        /^GET \/audio\//,
        ({ path }) => ({ status: 200, body: buildAudio(path) }),
      ],
    ],
    publishPack: pack => packs.set(pack.tenseId, pack),
  };
}
