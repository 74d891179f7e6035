import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { emitAppState } from '../../../dev/jest/appState';
import {
  answerQuestion,
  answerRound,
  enterAnswer,
  readQuestion,
  renderExercise,
  skipToQuestionType,
} from '../../../dev/jest/learner';
import { advanceTime } from '../../../dev/jest/packTestApp';
import { pressButton } from '../../../dev/jest/renderApp';
import { createFakeAsyncStorage } from '../../../dev/libraries/fakeAsyncStorage';
import { DAY_MS } from '../../config/constants';
import { createAppStore } from '../../state/store';

const copyStorage = ({ values }) => createFakeAsyncStorage(new Map(values));

/** Returns a list that gains a copy of `storage` after each write. */
function recordSnapshots(storage) {
  const snapshots = [];
  jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
    storage.values.set(key, value);
    snapshots.push(copyStorage(storage));
  });
  return snapshots;
}

async function restoreState(storage) {
  const { store } = createAppStore(createFakeServices({ storage }));
  await act(() => advanceTime());
  return store.getState();
}

function describeProgress({ progress }) {
  const { bestScore, attemptCount } = progress.tenses.presentSimple;
  const { finishedAt } = progress.attempts.at(-1);
  return `best ${bestScore[0]}, count ${attemptCount}, ${finishedAt ? 'finished' : 'unfinished'}`;
}

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await renderExercise();
});

it('a kill at any step keeps the earlier score, or the whole new one', async () => {
  await answerRound(5);
  await pressButton('Try again');
  await act(() => advanceTime());
  const snapshots = recordSnapshots(services.storage);
  await answerRound(9);
  screen.unmount();

  const outcomes = new Set();
  for (const snapshot of snapshots) {
    outcomes.add(describeProgress(await restoreState(snapshot)));
  }

  expect([...outcomes]).toEqual([
    'best 5, count 1, unfinished',
    'best 9, count 2, finished',
  ]);
});

describe('backgrounding', () => {
  it('saves a missed question for review without waiting for a timer', async () => {
    const { id } = readQuestion();
    await answerQuestion(false);

    await act(async () => emitAppState('background'));

    const { review } = await restoreState(copyStorage(services.storage));
    expect(Object.keys(review.items)).toEqual([id]);
  });

  it('keeps the question and the typed text for a day', async () => {
    const question = await skipToQuestionType('blank');
    enterAnswer('ea');

    await act(async () => emitAppState('background'));
    services.clock.advance(DAY_MS);
    await act(async () => emitAppState('active'));

    expect(readQuestion()).toBe(question);
    expect(screen.getByLabelText('Type your answer')).toHaveDisplayValue('ea');
  });
});
