// tenseId -> the third-person auxiliaries and the ending of the main verb
const VERB_GROUPS = {
  presentSimple: ['', 's'],
  presentContinuous: ['is', 'ing'],
  pastSimple: ['', 'ed'],
  futureSimple: ['will', ''],
  pastContinuous: ['was', 'ing'],
  presentPerfect: ['has', 'ed'],
  presentPerfectContinuous: ['has been', 'ing'],
  pastPerfect: ['had', 'ed'],
  futureContinuous: ['will be', 'ing'],
  futurePerfect: ['will have', 'ed'],
  pastPerfectContinuous: ['had been', 'ing'],
  futurePerfectContinuous: ['will have been', 'ing'],
};
const DO_AUXILIARIES = { presentSimple: 'does', pastSimple: 'did' };
const FORMS = ['statement', 'negative', 'question'];
const SUBJECTS_BY_LEVEL = { 1: 'Hop', 2: 'Mia', 3: 'Ben' };
const SCENE_IDS = ['football', 'eating', 'painting', 'riding'];
const WORD_DURATION_MS = 200;
const ACTIONS = [
  ['play', 'football'],
  ['cook', 'carrots'],
  ['paint', 'pictures'],
  ['clean', 'a bike'],
  ['open', 'the door'],
  ['help', 'Grandma'],
  ['walk', 'to school'],
  ['kick', 'a ball'],
  ['count', 'the stars'],
  ['water', 'the flowers'],
  ['visit', 'the park'],
  ['pack', 'a bag'],
  ['climb', 'a tree'],
  ['pick', 'apples'],
  ['call', 'a friend'],
  ['jump', 'on the bed'],
];
const ILLUSTRATION =
  '<svg viewBox="0 0 32 32"><circle cx="16" cy="16" r="14" fill="#f90"/></svg>';

export const SAMPLE_TENSE_IDS = Object.keys(VERB_GROUPS);

const getAudioUrl = id => `/audio/${id}.wav`;
const joinWords = words => words.map(({ text }) => text).join(' ');
const splitWords = (phrase, role) =>
  phrase
    .split(' ')
    .filter(Boolean)
    .map(text => ({ text, role }));

function buildWords(tenseId, form, [verb, object]) {
  const [auxiliaries, ending] =
    form !== 'statement' && DO_AUXILIARIES[tenseId]
      ? [DO_AUXILIARIES[tenseId], '']
      : VERB_GROUPS[tenseId];
  const words = splitWords(auxiliaries, 'auxiliary');
  if (form === 'negative') {
    words.splice(1, 0, { text: 'not', role: 'auxiliary' });
  }
  const isQuestion = form === 'question';
  words.splice(isQuestion ? 1 : 0, 0, { text: 'Hop', role: 'subject' });
  words[0].text = words[0].text.replace(/^./, letter => letter.toUpperCase());
  return [
    ...words,
    { text: verb + ending, role: 'verb' },
    ...splitWords(object + (isQuestion ? '?' : '.'), null),
  ];
}

function buildSentence(id, words) {
  return {
    text: joinWords(words),
    translationZh: `例句 ${id}`,
    audioUrl: getAudioUrl(id),
    words: words.map((word, index) => ({
      ...word,
      startMs: index * WORD_DURATION_MS,
      endMs: (index + 1) * WORD_DURATION_MS,
    })),
  };
}

function buildPattern(tenseId, form) {
  const example = buildWords(tenseId, form, ACTIONS[0]);
  const parts = example
    .filter(({ role }) => role)
    .map(({ text, role }) => {
      const textEn = role === 'auxiliary' ? text.toLowerCase() : role;
      const textZh = { subject: '主語', verb: '動詞' }[role] ?? textEn;
      return { textEn, textZh, role };
    });
  return { form, parts, example };
}

function buildQuestion(tenseId, level, [verb, object], index) {
  const [auxiliaries, ending] = VERB_GROUPS[tenseId];
  const id = `${tenseId}-${level}-${index + 1}`;
  const answer = `${auxiliaries} ${verb}${ending}`.trim();
  const options = [answer, `have ${verb}s`, `are ${verb}`];
  const isChoice = index % 2 === 0;
  return {
    id,
    tenseId,
    level,
    type: isChoice ? 'choice' : 'blank',
    prompt: `${SUBJECTS_BY_LEVEL[level]} ___ ${object}.`,
    hint: isChoice ? '' : verb,
    tenseIds: isChoice ? [] : [tenseId],
    answerTenseId: tenseId,
    usesBePatterns: false,
    options: isChoice ? options : [],
    wordBank: !isChoice && level === 1 ? options : [],
    answers: [answer],
    explanation: `This sentence needs "${answer}".`,
    explanationZh: `這句要用 ${answer}。`,
    audioUrl: getAudioUrl(id),
    mistakes: {
      [options[1]]: {
        kind: 'wrongAuxiliary',
        messageEn: 'We do not use "have" here.',
        messageZh: '這裏不用 have。',
      },
    },
  };
}

/**
 * A pack of 8 sentences and 16 questions a level, without `audioFiles` and
 * `sizeBytes`, which the fake server adds.
 */
export function buildSamplePack(tenseId, version = 1) {
  const patterns = FORMS.map(form => buildPattern(tenseId, form));
  const eat = {
    base: 'eat',
    past: ['ate'],
    pastParticiple: ['eaten'],
    meaningZh: '吃',
    audioUrl: getAudioUrl('verb-eat'),
  };
  return {
    tenseId,
    version,
    explanationEn: 'This is a **sample** lesson.',
    explanationZh: '這是一個**示範**課程。',
    explanationAudioUrl: getAudioUrl(`${tenseId}-explanation`),
    pattern: patterns[0].parts.map(({ textEn }) => textEn).join(' + '),
    patterns,
    bePatterns: [],
    signalWords: [
      { textEn: 'often', textZh: '經常' },
      { textEn: 'today', textZh: '今天' },
    ],
    commonMistake: {
      wrong: 'Hop are play football.',
      right: joinWords(patterns[0].example),
      explanationEn: 'We do not use "are" with Hop.',
      explanationZh: 'Hop 不配 are。',
    },
    sentences: ACTIONS.slice(1, 9).map((action, index) => {
      const id = `${tenseId}-example-${index + 1}`;
      const words = buildWords(tenseId, FORMS[index % FORMS.length], action);
      return {
        id,
        tenseId,
        order: index + 1,
        illustration: 'circle',
        ...buildSentence(id, words),
      };
    }),
    questions: [1, 2, 3].flatMap(level =>
      ACTIONS.map((action, index) =>
        buildQuestion(tenseId, level, action, index),
      ),
    ),
    scenes: SCENE_IDS.flatMap((sceneId, index) =>
      FORMS.map(form => ({
        sceneId,
        form,
        ...buildSentence(
          `${tenseId}-${sceneId}-${form}`,
          buildWords(tenseId, form, ACTIONS[index]),
        ),
      })),
    ),
    irregularVerbs: tenseId === 'pastSimple' ? [eat] : [],
    contrastTenses: [],
    illustrations: { circle: ILLUSTRATION },
  };
}
