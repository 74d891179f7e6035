import { removeBoldMarkers } from './markup';

export const MAX_QUESTION_LENGTH = 300;

const MAX_SUGGESTION_COUNT = 3;
const EXAMPLE_PREFIX = '> ';
// The server rejects NUL and unpaired surrogates, which pasted text can contain.
const UNSENDABLE_CHARACTER = /^[\0\uD800-\uDFFF]$/;

/** Returns the text to send, and its length in code points, as the server counts it. */
export function parseQuestion(input) {
  const text = Array.from(input)
    .filter(character => !UNSENDABLE_CHARACTER.test(character))
    .join('')
    .trim();
  const { length } = Array.from(text);
  return { text, length, isValid: length > 0 && length <= MAX_QUESTION_LENGTH };
}

/** Splits a tutor reply into { text, isExample } lines. `text` keeps its **bold** markers. */
export function parseReply(reply) {
  return reply
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(line => {
      const isExample = line.startsWith(EXAMPLE_PREFIX);
      const text = isExample ? line.slice(EXAMPLE_PREFIX.length) : line;
      return { text, isExample };
    });
}

export function removeReplyMarkup(reply) {
  return parseReply(reply)
    .map(line => removeBoldMarkers(line.text))
    .join('\n');
}

/** Maps an ApiError to the `failure` of a message. */
export function classifyFailure({ status, code }) {
  if (code === 'daily_limit_reached') {
    return 'limit';
  }
  if (status === 429) {
    return 'busy';
  }
  return status === null ? 'network' : 'server';
}

/**
 * Lists the questions to offer: the last reply's follow-ups if they are in `language`, or else
 * the `starters` that have not been asked.
 */
export function listSuggestions(messages, starters, language) {
  const lastMessage = messages[messages.length - 1];
  if (!lastMessage) {
    return starters;
  }
  if (lastMessage.lang === language && lastMessage.followUps?.length > 0) {
    return lastMessage.followUps;
  }
  return starters
    .filter(starter => messages.every(({ text }) => text !== starter))
    .slice(0, MAX_SUGGESTION_COUNT);
}
