import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  answerQuestion,
  answerRound,
  enterAnswer,
  readQuestion,
  renderExercise,
} from '../../../dev/jest/learner';
import { FOCUS_DELAY_MS } from '../../hooks/useAccessibilityFocus';

/** Resolves to the labels of the elements that take focus as a result of `performAction`. */
async function listFocusedLabels(performAction) {
  const { sendAccessibilityEvent } = AccessibilityInfo;
  await performAction();
  sendAccessibilityEvent.mockClear();
  await act(() => jest.advanceTimersByTimeAsync(FOCUS_DELAY_MS));
  return sendAccessibilityEvent.mock.calls
    .filter(([, eventType]) => eventType === 'focus')
    .map(([element]) => element.props['aria-label']);
}

const fillPrompt = ({ prompt, answers }) => prompt.replace('___', answers[0]);

beforeEach(async () => {
  jest.useFakeTimers();
  await renderExercise();
  await act(() => jest.advanceTimersByTimeAsync(FOCUS_DELAY_MS));
});

describe('screen reader focus', () => {
  it('moves to the verdict, which is read with the correct sentence', async () => {
    const question = readQuestion();

    expect(await listFocusedLabels(() => answerQuestion(true))).toEqual([
      expect.stringContaining(`Correct! ${fillPrompt(question)}`),
    ]);
  });

  it('moves to the next instruction, which is read with its sentence', async () => {
    expect(await listFocusedLabels(() => answerRound(1, 1))).toEqual([
      expect.stringMatching(
        /^(Pick the right words|Use the Present Simple)\. .* blank/,
      ),
    ]);
  });

  it('stays where it is while an answer is entered', async () => {
    const [answer] = readQuestion().answers;

    expect(await listFocusedLabels(() => enterAnswer(answer))).toEqual([]);
  });

  it('is not duplicated by an announcement', async () => {
    await listFocusedLabels(() => answerRound(1, 1));

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});
