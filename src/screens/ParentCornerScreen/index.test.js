import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  findText,
  openParentCorner,
  openParentSettings,
  pressControl,
  shiftClock,
} from '../../../dev/jest/parent';
import { pressButton, renderHome } from '../../../dev/jest/renderApp';
import { DAY_MS } from '../../config/constants';

async function renderSettings() {
  await renderHome();
  await openParentSettings();
}

async function renderAfterLesson({ elapsedDays = 0 } = {}) {
  const services = await renderHome();
  await pressButton(/^Simple/);
  await pressButton('Download: Present Simple');
  await pressButton(/^Present Simple/);
  await findText('Practise');
  await pressButton('Back');
  await pressButton('Back');
  await shiftClock(services, elapsedDays * DAY_MS);
  await openParentCorner();
}

const getRow = () => within(screen.getByTestId('progress-presentSimple'));

describe('a tense row', () => {
  it('shows the date of the last practice', async () => {
    await renderAfterLesson({ elapsedDays: 2 });
    expect(
      getRow().getByText(/Last practised: \d Jan 2027$/),
    ).toBeOnTheScreen();
  });

  it('tells an untried level from a score of zero', async () => {
    await renderAfterLesson();
    expect(getRow().getByLabelText('Easy: No score yet')).toBeOnTheScreen();
  });
});

describe('Reset progress', () => {
  it('changes nothing when it is declined', async () => {
    await renderAfterLesson();
    await pressButton('Reset progress');
    await pressButton('Keep progress');
    expect(getRow().getByText('Practising')).toBeOnTheScreen();
  });

  it('clears the tenses and keeps the trial date', async () => {
    await renderAfterLesson({ elapsedDays: 2 });
    await pressButton('Reset progress');
    await pressButton('Erase progress');
    expect(screen.getAllByText('Not started')).toHaveLength(12);
    await pressControl('radio', 'Settings');
    expect(screen.getByText('8 trial days left')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('turns the sound effects off', async () => {
    await renderSettings();
    await pressControl('switch', 'Sound effects');
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('changes the interface language alone', async () => {
    await renderSettings();
    await pressButton(/^Languages/);
    const [interfaceOption] = screen.getAllByRole('radio', {
      name: '繁體中文',
    });
    await act(async () => fireEvent.press(interfaceOption));
    const tutorPicker = within(screen.getByLabelText('導師語言'));
    expect(tutorPicker.getByRole('radio', { name: 'English' })).toBeChecked();
  });

  it('changes the tutor language alone', async () => {
    await renderSettings();
    await pressButton(/^Languages/);
    const getOption = () =>
      within(screen.getByLabelText('Tutor language')).getByRole('radio', {
        name: '繁體中文',
      });
    await act(async () => fireEvent.press(getOption()));
    expect(getOption()).toBeChecked();
  });
});
