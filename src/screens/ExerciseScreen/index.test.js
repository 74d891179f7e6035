import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  answerQuestion,
  answerRound,
  dismissFeedback,
  enterAnswer,
  readQuestion,
  renderExercise,
  skipToQuestionType,
} from '../../../dev/jest/learner';
import { pressButton, renderApp } from '../../../dev/jest/renderApp';

const getField = () => screen.getByLabelText('Type your answer');
const listOptions = () =>
  screen.getAllByRole('radio').map(option => option.props.accessibilityLabel);

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await renderExercise();
});

describe('a typed question', () => {
  let question;

  beforeEach(async () => {
    question = await skipToQuestionType('blank');
  });

  it('turns off every keyboard correction', () => {
    expect(getField().props).toMatchObject({
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      spellCheck: false,
      keyboardType:
        Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password',
    });
  });

  it.each(['', '  ', '.\u200B'])(
    'cannot be checked with the answer "%s"',
    text => {
      enterAnswer(text);
      fireEvent(getField(), 'submitEditing');

      expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
    },
  );

  it('fills the field from the word bank', async () => {
    await pressButton(question.answers[0]);

    expect(getField()).toHaveDisplayValue(question.answers[0]);
  });

  it('marks the letters that the answer lacks', async () => {
    enterAnswer(question.hint);
    await pressButton('Check');

    expect(screen.getByTestId('difference-expected')).toHaveTextContent('s');
  });

  it('falls back to the reason for an unlisted mistake', async () => {
    enterAnswer('xyz');
    await pressButton('Check');

    expect(screen.getByText(question.explanation)).toBeOnTheScreen();
  });
});

describe('a choice question', () => {
  it('keeps its options in order after a selection', async () => {
    await skipToQuestionType('choice');
    const options = listOptions();

    enterAnswer(options[1]);

    expect(listOptions()).toEqual(options);
  });
});

describe('feedback', () => {
  it('names the mistake that the child made', async () => {
    await answerQuestion(false);

    expect(screen.getByText('We do not use "have" here.')).toBeOnTheScreen();
  });

  it('plays the sound effect of the verdict', async () => {
    await answerQuestion(false);

    expect(services.fakes.Sound.getPlaying()[0].path).toMatch(
      /incorrect\.mp3$/,
    );
  });

  it('opens the timeline from "Why?"', async () => {
    await answerQuestion(false);
    await pressButton('Why?');

    expect(
      screen.getByRole('img', { name: /again and again/ }),
    ).toBeOnTheScreen();
  });

  it('is not dismissed by the second half of a double tap on Check', async () => {
    await answerQuestion(true);

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    expect(screen.getByText('Correct!')).toBeOnTheScreen();
  });

  it('advances one question after a double tap on Continue', async () => {
    await answerQuestion(true);
    await act(() => jest.advanceTimersByTimeAsync(400));
    const button = screen.getByRole('button', { name: 'Continue' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(screen.getByText('2/10')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('asks first', async () => {
    await pressButton('Close');

    expect(screen.getByText('Stop now?')).toBeOnTheScreen();
  });

  it('keeps the question when the child stays', async () => {
    const { id } = readQuestion();
    await pressButton('Close');
    await pressButton('Keep going');

    expect(readQuestion().id).toBe(id);
  });

  it('does not score the attempt', async () => {
    await answerRound(9, 9);
    await pressButton('Close');
    await pressButton('Stop');

    expect(
      screen.getByRole('button', { name: /^Easy, 10 questions/ }),
    ).toBeOnTheScreen();
  });
});

describe('the score', () => {
  it('counts a double tap on Check once', async () => {
    enterAnswer(readQuestion().answers[0]);
    const button = screen.getByRole('button', { name: 'Check' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await dismissFeedback();
    await answerRound(0, 9);

    expect(screen.getByLabelText('1 out of 10')).toBeOnTheScreen();
  });

  it('survives a kill during the last feedback', async () => {
    await answerRound(9, 9);
    await answerQuestion(false);
    screen.unmount();

    renderApp(services);
    await pressButton(/^Continue/);
    await pressButton('Practise');

    expect(
      screen.getByRole('button', { name: /^Easy, Best: 9\/10/ }),
    ).toBeOnTheScreen();
  });
});
