import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createFakeServices } from '../../dev/createFakeServices';
import { emitAppState } from '../../dev/jest/appState';
import { listRouteNames, navigateBack } from '../../dev/jest/backNavigation';
import { answerQuestion, answerRound } from '../../dev/jest/learner';
import { advanceTime } from '../../dev/jest/packTestApp';
import {
  endTrial,
  GATE_QUESTION_PATTERN,
  openLockedTense,
  openParentCorner,
  openParentSettings,
  passGate,
} from '../../dev/jest/parent';
import { pressButton, renderApp } from '../../dev/jest/renderApp';
import { createFakeAsyncStorage } from '../../dev/libraries/fakeAsyncStorage';
import { createFakeDisk } from '../../dev/libraries/fakeDisk';
import { downloadPack } from '../state/packThunks';
import { viewLesson } from '../state/progressThunks';
import { chooseFirstLanguage } from '../state/settingsThunks';
import { createAppStore } from '../state/store';
import { SCREENS } from './screens';

// A step is the name of a button, or a function.
const TO_EXERCISE = [/^Continue/, 'Practise', /^Easy/];
const TO_SUBSCRIPTION = [openParentSettings, /^Subscription/];

// The steps from Home, then the routes that going back must pass through.
const STACKS = [
  [
    [/^Simple/, /^Present Simple/, 'Practise'],
    ['LevelSelect', 'Lesson', 'TenseList'],
  ],
  [
    [...TO_EXERCISE, () => answerRound(10)],
    ['Results', 'LevelSelect', 'Lesson'],
  ],
  [['Review'], ['Review']],
  [['Time machine'], ['TenseComparison']],
  [['Verbs'], ['IrregularVerbs']],
  [['Ask Hop'], ['TutorChat']],
  [
    [...TO_SUBSCRIPTION, 'See plans', 'Terms of use'],
    ['LegalDocument', 'Paywall', 'Subscription', 'ParentCorner'],
  ],
  [
    [openParentSettings, /^Downloads/],
    ['Downloads', 'ParentCorner'],
  ],
  [
    [openParentSettings, /^Languages/],
    ['LanguageSettings', 'ParentCorner'],
  ],
  [
    [openParentSettings, 'Credits'],
    ['Credits', 'ParentCorner'],
  ],
].map(([steps, routeNames]) => ({ steps, routeNames }));

const ROUNDS = [
  { routeName: 'Exercise', steps: TO_EXERCISE, destination: 'LevelSelect' },
  { routeName: 'Review', steps: ['Review', 'Start'], destination: 'Home' },
  {
    routeName: 'VerbTest',
    steps: ['Verbs', 'Test me'],
    destination: 'IrregularVerbs',
  },
  {
    routeName: 'ListeningRound',
    steps: ['Time machine', 'Listening game'],
    destination: 'TenseComparison',
  },
];

const SHEETS = [
  { text: 'Stop now?', steps: [...TO_EXERCISE, 'Close'] },
  {
    text: 'Back to the question',
    steps: [...TO_EXERCISE, () => answerQuestion(false), 'Why?'],
  },
  {
    text: 'What’s the problem?',
    steps: ['Ask Hop', 'Since or for?', 'Report this answer'],
  },
  { text: 'Reset all progress?', steps: [openParentCorner, 'Reset progress'] },
  {
    text: 'Remove Past Simple?',
    steps: [openParentSettings, /^Downloads/, 'Remove: Past Simple'],
  },
];

const describeOnAndroid = Platform.OS === 'android' ? describe : () => {};
const getRouteName = () => listRouteNames().at(-1);
const queryGate = () => screen.queryByText(GATE_QUESTION_PATTERN);

async function performSteps(steps) {
  for (const step of steps) {
    await (typeof step === 'function' ? step() : pressButton(step));
  }
}

/** Goes back as far as Home, and resolves to the routes that it left. */
async function navigateBackToHome() {
  const routeNames = [];
  for (let count = listRouteNames().length - 1; count > 0; count -= 1) {
    routeNames.push(getRouteName());
    await navigateBack();
  }
  return routeNames;
}

let installation;
let services;

beforeAll(async () => {
  jest.useFakeTimers();
  installation = createFakeServices();
  const { dispatch } = createAppStore(installation).store;
  await advanceTime();
  dispatch(viewLesson('presentSimple'));
  dispatch(chooseFirstLanguage('en'));
  await dispatch(downloadPack('presentSimple'));
  await dispatch(downloadPack('pastSimple'));
});

beforeEach(async () => {
  services = renderApp(
    createFakeServices({
      storage: createFakeAsyncStorage(new Map(installation.storage.values)),
      disk: createFakeDisk(new Map(installation.fakes.disk.entries)),
    }),
  );
  await screen.findByText('0/12');
});

it('has a case for every screen', () => {
  const testedNames = new Set([
    'Home',
    ...STACKS.flatMap(({ routeNames }) => routeNames),
    ...ROUNDS.map(({ routeName }) => routeName),
  ]);

  expect(testedNames).toEqual(new Set(Object.keys(SCREENS)));
});

it.each(STACKS)(
  'goes back through $routeNames to Home',
  async ({ steps, routeNames }) => {
    await performSteps(steps);

    const leftRouteNames = await navigateBackToHome();

    expect([...leftRouteNames, getRouteName()]).toEqual([
      ...routeNames,
      'Home',
    ]);
  },
);

it.each(ROUNDS)(
  'leaves $routeName for $destination only after a confirmation',
  async ({ routeName, steps, destination }) => {
    await performSteps(steps);

    await navigateBack();
    const routeNameWhileConfirming = getRouteName();
    await pressButton('Stop');

    expect([routeNameWhileConfirming, getRouteName()]).toEqual([
      routeName,
      destination,
    ]);
  },
);

describe('the gate', () => {
  it('of Parent Corner goes back to Home', async () => {
    await pressButton('Parent Corner');

    await navigateBack();

    expect(listRouteNames()).toEqual(['Home']);
  });

  it('is shown again after going back from Parent Corner', async () => {
    await openParentCorner();
    await navigateBack();

    await pressButton('Parent Corner');

    expect(queryGate()).toBeOnTheScreen();
  });

  it('does not go back to a parent screen after the pass has ended', async () => {
    await performSteps([...TO_SUBSCRIPTION, 'See plans']);
    await act(async () => emitAppState('background'));

    await navigateBack();

    expect(listRouteNames()).toEqual(['Home']);
  });

  it('does not go back from the Paywall to the locked lesson', async () => {
    await endTrial(services);
    await performSteps([openLockedTense, passGate]);

    await navigateBack();

    expect(listRouteNames()).toEqual(['Home', 'TenseList']);
  });
});

describeOnAndroid('the back button', () => {
  it('leaves the app from Home', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

    await navigateBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it.each(SHEETS)('closes only the sheet "$text"', async ({ text, steps }) => {
    await performSteps(steps);
    const sheetText = screen.getByText(text);
    const routeNames = listRouteNames();

    await navigateBack();

    expect(sheetText).not.toBeOnTheScreen();
    expect(listRouteNames()).toEqual(routeNames);
  });
});
