import { act, fireEvent, screen } from '@testing-library/react-native';
import { emitAppState } from '../../../dev/jest/appState';
import { measureLesson, renderLesson } from '../../../dev/jest/learner';
import { pressButton } from '../../../dev/jest/renderApp';
import { buildSamplePack } from '../../../dev/samplePack';
import { SLOW_SPEECH_SPEED } from '../../config/constants';

const COMPLETED_TEXT = 'Lesson finished. Well done!';
const [FIRST_SENTENCE, SECOND_SENTENCE] =
  buildSamplePack('presentSimple').sentences;

const advanceTime = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const getAudioPath = ({ audioUrl }) =>
  `packs/presentSimple-1/${audioUrl.split('/').pop()}`;

let fakes;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ fakes } = await renderLesson());
});

describe('completion', () => {
  it('waits while the end is out of view', () => {
    measureLesson({ viewportHeight: 600, contentHeight: 2000 });

    expect(screen.queryByText(COMPLETED_TEXT)).toBeNull();
  });

  it('follows scrolling to the end', () => {
    measureLesson({ viewportHeight: 600, contentHeight: 2000 });

    fireEvent.scroll(screen.getByTestId('lesson'), {
      nativeEvent: { contentOffset: { y: 1400 } },
    });

    expect(screen.getByText(COMPLETED_TEXT)).toBeOnTheScreen();
  });

  it('needs no scrolling when the lesson fits', () => {
    measureLesson({ viewportHeight: 2000, contentHeight: 2000 });

    expect(screen.getByText(COMPLETED_TEXT)).toBeOnTheScreen();
  });
});

describe('audio', () => {
  it('plays one sentence at a time', async () => {
    await pressButton(FIRST_SENTENCE.text);
    await pressButton(SECOND_SENTENCE.text);

    expect(fakes.Sound.getPlaying().map(sound => sound.path)).toEqual([
      expect.stringContaining(getAudioPath(SECOND_SENTENCE)),
    ]);
  });

  it('reads the explanation aloud', async () => {
    await pressButton('Read it to me');

    expect(fakes.Sound.getPlaying()[0].path).toContain('explanation');
  });

  it('highlights the spoken word', async () => {
    const word = FIRST_SENTENCE.words[1];
    await pressButton(FIRST_SENTENCE.text);

    fakes.Sound.getPlaying()[0].positionSeconds = word.startMs / 1000;
    await advanceTime(200);

    expect(screen.getByTestId('spoken-word')).toHaveTextContent(word.text);
  });

  it('clears the highlight when the sentence ends', async () => {
    await pressButton(FIRST_SENTENCE.text);
    await advanceTime(200);

    await act(async () => fakes.Sound.getPlaying()[0].finish());

    expect(screen.queryByTestId('spoken-word')).toBeNull();
  });

  it('replays the last sentence slowly when Slow is turned on', async () => {
    await pressButton(FIRST_SENTENCE.text);

    await act(async () =>
      fireEvent.press(screen.getByRole('switch', { name: 'Slow' })),
    );

    expect(fakes.Sound.getPlaying()).toMatchObject([
      { speed: SLOW_SPEECH_SPEED },
    ]);
  });

  it('stays silent when Back follows a tap before the file loads', async () => {
    fireEvent.press(screen.getByRole('button', { name: FIRST_SENTENCE.text }));
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await advanceTime(200);

    expect(fakes.Sound.getPlaying()).toEqual([]);
  });

  it('stops when another screen opens', async () => {
    await pressButton(FIRST_SENTENCE.text);
    await pressButton('Practise');

    expect(fakes.Sound.getPlaying()).toEqual([]);
  });

  it('clears the highlight when the app goes to the background', async () => {
    await pressButton(FIRST_SENTENCE.text);
    await advanceTime(200);

    await act(async () => emitAppState('background'));

    expect(screen.queryByTestId('spoken-word')).toBeNull();
  });

  it('shows a missing file as muted while offline', async () => {
    act(() => fakes.netInfo.setOnline(false));
    fakes.disk.entries.delete(getAudioPath(FIRST_SENTENCE));

    await pressButton(FIRST_SENTENCE.text);

    expect(await screen.findByText(/will be back/)).toBeOnTheScreen();
  });
});
