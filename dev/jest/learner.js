/* eslint-env jest */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../createFakeServices';
import { buildSamplePack, SAMPLE_TENSE_IDS } from '../samplePack';
import { pressButton, renderHome, WAIT_OPTIONS } from './renderApp';

const QUESTIONS = SAMPLE_TENSE_IDS.flatMap(id => buildSamplePack(id).questions);

/** Mounts a fresh install, downloads the Present Simple and opens it. Returns the services. */
export async function renderLesson(services = createFakeServices()) {
  await renderHome({ services });
  await pressButton(/^Start here/);
  await pressButton(/^Download/);
  await screen.findByText('Tap and listen', {}, WAIT_OPTIONS);
  return services;
}

export async function renderExercise() {
  const services = await renderLesson();
  await pressButton('Practise');
  await pressButton(/^Easy/);
  return services;
}

/** Reports the lesson's measurements, as the native ScrollView does. */
export function measureLesson({ viewportHeight, contentHeight }) {
  const lesson = screen.getByTestId('lesson');
  fireEvent(lesson, 'layout', {
    nativeEvent: { layout: { height: viewportHeight } },
  });
  fireEvent(lesson, 'contentSizeChange', 390, contentHeight);
}

/** Returns the sample question on screen. */
export function readQuestion(tenseId = 'presentSimple') {
  const label = screen.getByTestId('prompt').props['aria-label'];
  return QUESTIONS.find(
    question =>
      question.tenseId === tenseId &&
      question.prompt.replace(
        '___',
        `blank${question.hint && ` (${question.hint})`}`,
      ) === label,
  );
}

export function enterAnswer(answer) {
  if (readQuestion().type === 'choice') {
    fireEvent.press(screen.getByRole('radio', { name: answer }));
  } else {
    fireEvent.changeText(screen.getByLabelText('Type your answer'), answer);
  }
}

/** Leaves the feedback open. */
export async function answerQuestion(isCorrect) {
  const { answers, mistakes } = readQuestion();
  enterAnswer(isCorrect ? answers[0] : Object.keys(mistakes)[0]);
  await pressButton('Check');
}

/** Requires fake timers, to skip the double-tap interval. */
export async function dismissFeedback() {
  await act(() => jest.advanceTimersByTimeAsync(400));
  await pressButton(/^(Continue|Got it)$/);
}

/** Answers the first `score` questions correctly. */
export async function answerRound(score, questionCount = 10) {
  for (let index = 0; index < questionCount; index += 1) {
    await answerQuestion(index < score);
    await dismissFeedback();
  }
}

/** A draw of ten from the sample pool has both types, so this ends within the attempt. */
export async function skipToQuestionType(type) {
  while (readQuestion().type !== type) {
    await answerRound(1, 1);
  }
  return readQuestion();
}
