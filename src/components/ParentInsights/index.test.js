import { NavigationContainer } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { emitAppState } from '../../../dev/jest/appState';
import { CHINESE, DAY_MS, ENGLISH } from '../../config/constants';
import { ServicesContext } from '../../hooks/useServices';
import { answerChecked } from '../../state/actions';
import activityReducer from '../../state/activitySlice';
import { createI18n } from '../../translations';
import ParentInsights from '.';

const SUNDAY_NOON = new Date(2027, 0, 10, 12).getTime();
const MISTAKE_KINDS = [
  'agreement',
  'unmarkedPast',
  'regularizedIrregular',
  'doubleMarking',
  'missingAuxiliary',
  'wrongAuxiliary',
  'wrongVerbForm',
  'spelling',
  'wordOrder',
  'negation',
  'wrongTense',
];

async function renderInsights(results, kinds = ['regularizedIrregular']) {
  const store = configureStore({ reducer: { activity: activityReducer } });
  const clock = { now: () => SUNDAY_NOON };
  results.forEach((isCorrect, index) =>
    store.dispatch(
      answerChecked({
        question: {
          tenseId: 'pastSimple',
          prompt: 'I ___ home.',
          answers: ['went'],
        },
        input: isCorrect ? 'went' : 'goed',
        isCorrect,
        mistake: isCorrect ? null : { kind: kinds[index % kinds.length] },
        checkedAt: SUNDAY_NOON,
      }),
    ),
  );
  render(
    <ServicesContext value={{ clock }}>
      <Provider store={store}>
        <I18nextProvider i18n={createI18n(ENGLISH)}>
          <NavigationContainer>
            <ParentInsights />
          </NavigationContainer>
        </I18nextProvider>
      </Provider>
    </ServicesContext>,
  );
  await screen.findAllByRole('heading');
  return clock;
}

function resumeAfterDays(clock, dayCount) {
  clock.now = () => SUNDAY_NOON + dayCount * DAY_MS;
  act(() => emitAppState('active'));
}

beforeEach(() => jest.useFakeTimers());

it('explains what will appear before any practice', async () => {
  await renderInsights([]);
  expect(screen.getByText('No practice yet')).toBeOnTheScreen();
});

it('shows totals, and no advice when every answer is correct', async () => {
  await renderInsights([true]);
  expect(screen.getByText('1 question · 100% right')).toBeOnTheScreen();
  expect(screen.getAllByRole('heading')).toHaveLength(1);
});

it('lists a weak tense with its recent score', async () => {
  await renderInsights([true, true, false, false, false]);
  expect(screen.getByText('Past Simple')).toBeOnTheScreen();
  expect(screen.getByText('2 of the last 5 right')).toBeOnTheScreen();
});

it('shows a mistake with the child’s answer and a tip', async () => {
  await renderInsights([false]);
  expect(screen.getByText('Answered: goed')).toBeOnTheScreen();
  expect(screen.getByText(/go, went, gone/)).toBeOnTheScreen();
});

it('shows less frequent mistakes on request', async () => {
  await renderInsights([false, false, false], ['spelling', 'wordOrder']);
  expect(screen.queryByText('Word order')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Show 1 more' }));
  expect(screen.getByText('Word order')).toBeOnTheScreen();
});

it('shifts the chart when the app resumes on the next day', async () => {
  resumeAfterDays(await renderInsights([true, true]), 1);
  expect(screen.getByLabelText('Sunday: 2 questions')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today: 0 questions')).toBeOnTheScreen();
});

it('suggests a restart after a week without practice', async () => {
  resumeAfterDays(await renderInsights([true]), 7);
  expect(screen.getByText(/easy way to start again/)).toBeOnTheScreen();
});

it.each([ENGLISH, CHINESE])(
  'has a title and a tip in %s for every mistake kind',
  language => {
    const advice = { title: expect.any(String), tip: expect.any(String) };
    expect(
      createI18n(language).t('insights.mistakeKinds', { returnObjects: true }),
    ).toEqual(Object.fromEntries(MISTAKE_KINDS.map(kind => [kind, advice])));
  },
);
