import { progressReset } from './actions';
import progressReducer, {
  attemptFinished,
  attemptStarted,
  MAX_STORED_ATTEMPTS,
} from './progressSlice';

const tenseId = 'pastSimple';

const start = id => attemptStarted({ id, tenseId, level: 1, startedAt: 1 });
const finish = (id, score) => attemptFinished({ id, score, finishedAt: 2 });
const reduceActions = actions => actions.reduce(progressReducer, undefined);

describe('progress reducer', () => {
  it('keeps the best score after a lower one', () => {
    const state = reduceActions([
      start('a'),
      finish('a', 8),
      start('b'),
      finish('b', 3),
    ]);

    expect(state.tenses[tenseId].bestScore).toEqual([8, null, null]);
  });

  it('keeps an abandoned attempt with finishedAt null', () => {
    expect(reduceActions([start('a')]).attempts).toMatchObject([
      { id: 'a', finishedAt: null },
    ]);
  });

  it('does not score an abandoned attempt', () => {
    expect(reduceActions([start('a')]).tenses[tenseId]).toMatchObject({
      attemptCount: 0,
      bestScore: [null, null, null],
    });
  });

  it('counts an attempt once when it is finished twice', () => {
    const state = reduceActions([start('a'), finish('a', 5), finish('a', 9)]);

    expect(state.tenses[tenseId]).toMatchObject({
      attemptCount: 1,
      bestScore: [5, null, null],
    });
  });

  it('keeps counting after old attempts are dropped', () => {
    const attemptCount = MAX_STORED_ATTEMPTS + 5;
    const actions = Array.from({ length: attemptCount }, (_, id) => [
      start(id),
      finish(id, 7),
    ]);

    const state = reduceActions(actions.flat());

    expect([state.attempts.length, state.tenses[tenseId].attemptCount]).toEqual(
      [MAX_STORED_ATTEMPTS, attemptCount],
    );
  });

  it('returns to the initial state on reset', () => {
    const state = reduceActions([start('a'), finish('a', 9), progressReset()]);

    expect(state).toEqual(reduceActions([{ type: 'unknown' }]));
  });
});
