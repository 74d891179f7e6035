import { BLANK_MARKER, IRREGULAR_VERBS_TENSE_ID } from '../config/constants';
import { normalizeAnswer } from './grading';

const TESTED_FORMS = ['past', 'pastParticiple'];

export function formatVerbForms(forms) {
  return forms.join(' / ');
}

/** Filters `verbs` by the start of any form or by Chinese meaning, with exact matches first. */
export function searchVerbs(verbs, query) {
  const term = normalizeAnswer(query).replace(/^to /, '');
  const listForms = verb => [verb.base, ...verb.past, ...verb.pastParticiple];
  const isExactMatch = verb => listForms(verb).includes(term);
  const matches = verbs.filter(
    verb =>
      verb.meaningZh.includes(term) ||
      listForms(verb).some(form => form.startsWith(term)),
  );
  return [
    ...matches.filter(isExactMatch),
    ...matches.filter(verb => !isExactMatch(verb)),
  ];
}

function createVerbQuestion(verb, testedForm) {
  const forms = verb[testedForm];
  const [past, pastParticiple] = TESTED_FORMS.map(form =>
    form === testedForm ? BLANK_MARKER : formatVerbForms(verb[form]),
  );
  return {
    id: `${verb.base}-${testedForm}`,
    tenseId: IRREGULAR_VERBS_TENSE_ID,
    type: 'blank',
    instructionKey: `verbs.instructions.${testedForm}`,
    prompt: `${verb.base}, ${past}, ${pastParticiple}`,
    hint: '',
    tenseIds: [],
    options: [],
    wordBank: [],
    answers: [formatVerbForms(forms), forms.join('/'), ...forms],
    explanation: '',
    explanationZh: verb.meaningZh,
    audioUrl: verb.audioUrl,
    mistakes: {},
  };
}

/** Builds one typed question for each verb, asking for its past form or its past participle. */
export function createVerbQuestions(verbs, random = Math.random) {
  return verbs.map(verb =>
    createVerbQuestion(
      verb,
      TESTED_FORMS[Math.floor(random() * TESTED_FORMS.length)],
    ),
  );
}
