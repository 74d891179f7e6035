import { act, screen } from '@testing-library/react-native';
import { pressButton, renderHome } from '../../../dev/jest/renderApp';
import { buildSamplePack } from '../../../dev/samplePack';

const DOWNLOAD_LABEL = 'Download: Present Simple';
const findCard = () =>
  screen.findByRole('button', { name: /^Present Simple,/ });

let fakes;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ fakes } = await renderHome());
  await pressButton(/^Simple,/);
});

it('asks to connect for each tense while offline', () => {
  act(() => fakes.netInfo.setOnline(false));

  expect(screen.getAllByText('Connect to download')).toHaveLength(3);
});

it('shows progress during a download', async () => {
  fakes.server.addFault('/audio', 'stall');

  await pressButton(DOWNLOAD_LABEL);

  expect(
    screen.getByRole('progressbar', { name: 'Downloading' }),
  ).toBeOnTheScreen();
});

it('makes the card a link to the lesson after a download', async () => {
  await pressButton(DOWNLOAD_LABEL);

  expect(await findCard()).toBeEnabled();
});

it('says that the device is full when the disk fills', async () => {
  fakes.disk.setFreeBytes(1000);

  await pressButton(DOWNLOAD_LABEL);

  expect(await screen.findByText(/This device is full/)).toBeOnTheScreen();
});

it('downloads on a retry after a failure', async () => {
  fakes.server.addFault('/packs', 'serverError');
  await pressButton(DOWNLOAD_LABEL);
  fakes.server.clearFaults();

  await pressButton('Try again: Present Simple');

  expect(await findCard()).toBeOnTheScreen();
});

it('offers an update when the server has a newer version', async () => {
  await pressButton(DOWNLOAD_LABEL);
  await findCard();

  fakes.server.publishPack(buildSamplePack('presentSimple', 2));
  act(() => fakes.netInfo.setOnline(false));
  act(() => fakes.netInfo.setOnline(true));

  expect(
    await screen.findByRole('button', { name: 'Update: Present Simple' }),
  ).toBeOnTheScreen();
});
