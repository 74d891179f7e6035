import { screen } from '@testing-library/react-native';
import { answerRound, renderExercise } from '../../../dev/jest/learner';
import { pressButton } from '../../../dev/jest/renderApp';

beforeEach(async () => {
  jest.useFakeTimers();
  await renderExercise();
});

it('offers no next level after a score of 6', async () => {
  await answerRound(6);

  expect(screen.queryByRole('button', { name: 'Next level' })).toBeNull();
});

it('says that the next level is open after a score of 7', async () => {
  await answerRound(7);

  expect(screen.getByText('Medium is open')).toBeOnTheScreen();
});

it('names the score that opens the next level', async () => {
  await answerRound(6);

  expect(screen.getByText('7/10 opens Medium')).toBeOnTheScreen();
});

it('shows no new best for an equal score', async () => {
  await answerRound(8);
  await pressButton('Try again');
  await answerRound(8);

  expect(screen.queryByText('New best!')).toBeNull();
});

it('goes over only the missed questions', async () => {
  await answerRound(7);

  await pressButton('Fix mistakes');

  expect(await screen.findByText('1/3')).toBeOnTheScreen();
});
