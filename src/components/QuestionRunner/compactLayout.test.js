import { fireEvent, screen } from '@testing-library/react-native';
import {
  answerQuestion,
  renderExercise,
  skipToQuestionType,
} from '../../../dev/jest/learner';

beforeEach(() => jest.useFakeTimers());

it('keeps only the marked options above the feedback on a short screen', async () => {
  await renderExercise();
  await skipToQuestionType('choice');
  fireEvent(screen.getByTestId('question-page'), 'layout', {
    nativeEvent: { layout: { height: 490 } },
  });

  await answerQuestion(false);

  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.getByRole('radio', { name: /, right$/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /, wrong$/ })).toBeOnTheScreen();
});
