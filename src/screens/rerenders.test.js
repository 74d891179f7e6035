import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  renderExercise,
  renderLesson,
  skipToQuestionType,
} from '../../dev/jest/learner';
import {
  pressButton,
  renderHome,
  WAIT_OPTIONS,
} from '../../dev/jest/renderApp';
import { buildSamplePack } from '../../dev/samplePack';
import AnswerField from '../components/QuestionRunner/AnswerField';
import VerbRow from './IrregularVerbsScreen/components/VerbRow';
import VerbSearch from './IrregularVerbsScreen/components/VerbSearch';
import ExampleRow from './LessonScreen/components/ExampleRow';
import QuestionForm from './TutorChatScreen/components/QuestionForm';

const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const listHostElements = root =>
  root.findAll(({ type }) => typeof type === 'string');

/** Resolves to the native elements that `performAction` mounts or gives a new props object. */
async function listRenderedElements(performAction) {
  const previousProps = new Set(
    listHostElements(screen.UNSAFE_root).map(({ props }) => props),
  );
  await performAction();
  return listHostElements(screen.UNSAFE_root).filter(
    ({ props }) => !previousProps.has(props),
  );
}

/** Resolves to the fraction of the rendered elements inside the first `Component`; NaN for none. */
async function measureFractionInside(Component, performAction) {
  const elements = await listRenderedElements(performAction);
  const [container] = screen.UNSAFE_getAllByType(Component);
  const descendants = new Set(listHostElements(container));
  return (
    elements.filter(element => descendants.has(element)).length /
    elements.length
  );
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('highlighting a word re-renders only its row', async () => {
  const { fakes } = await renderLesson();
  const [{ text, words }] = buildSamplePack('presentSimple').sentences;
  await pressButton(text);
  await advanceTime(200);

  fakes.Sound.getPlaying()[0].positionSeconds = words[1].startMs / 1000;

  expect(await measureFractionInside(ExampleRow, () => advanceTime(200))).toBe(
    1,
  );
});

describe('a keystroke', () => {
  // The first letter also enables Check.
  it('in an exercise re-renders only the field', async () => {
    await renderExercise();
    await skipToQuestionType('blank');
    await typeText('Type your answer', 'e');

    expect(
      await measureFractionInside(AnswerField, () =>
        typeText('Type your answer', 'ea'),
      ),
    ).toBe(1);
  });

  it('in the tutor re-renders only the form, even when the draft is saved', async () => {
    await renderHome();
    await pressButton('Ask Hop');
    await pressButton('Since or for?');
    await advanceTime(1000);

    expect(
      await measureFractionInside(QuestionForm, async () => {
        await typeText('Your question for Hop', 'W');
        await advanceTime(1000);
      }),
    ).toBe(1);
  });
});

describe('a keystroke in the verb search', () => {
  const typeQuery = () => typeText('Find a verb', 'ea');

  beforeEach(async () => {
    await renderHome();
    await pressButton('Verbs');
    await pressButton(/^Download/);
    await screen.findByLabelText('Find a verb', {}, WAIT_OPTIONS);
    await typeText('Find a verb', 'e');
  });

  it('re-renders nothing outside the field and its results', async () => {
    expect(await measureFractionInside(VerbSearch, typeQuery)).toBe(1);
  });

  it('does not re-render a verb that still matches', async () => {
    expect(await measureFractionInside(VerbRow.type, typeQuery)).toBe(0);
  });
});
