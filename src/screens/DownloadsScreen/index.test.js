import { act, screen } from '@testing-library/react-native';
import { buildSmallPack } from '../../../dev/jest/packTestApp';
import { findText, openParentSettings } from '../../../dev/jest/parent';
import { pressButton, renderHome } from '../../../dev/jest/renderApp';

async function renderDownloads() {
  const { fakes } = await renderHome();
  fakes.server.publishPack(buildSmallPack());
  await openParentSettings();
  await pressButton(/^Downloads/);
  return fakes;
}

async function renderWithPack() {
  const fakes = await renderDownloads();
  await pressButton('Download: Present Simple');
  await findText('Available offline: 1 of 12 tenses');
  return fakes;
}

it('removes a pack after a confirmation', async () => {
  await renderWithPack();
  expect(screen.queryByText('0 MB used')).toBeNull();
  await pressButton('Remove: Present Simple');
  await pressButton('Remove');
  expect(await findText('0 MB used')).toBeOnTheScreen();
});

it('updates an outdated pack', async () => {
  const { server } = await renderWithPack();
  server.publishPack(buildSmallPack(2));
  await pressButton('Back');
  await pressButton(/^Downloads/);
  await pressButton('Update: Present Simple');
  expect(await findText(/^Downloaded/)).toBeOnTheScreen();
});

it('requests every missing pack with Download all', async () => {
  const { server } = await renderWithPack();
  server.addFault('/packs/', 'serverError');
  server.requests.length = 0;
  await pressButton('Download all');
  await screen.findByLabelText('Try again: Future Perfect Continuous');
  expect(
    server.requests.filter(({ path }) => path.startsWith('/packs/')),
  ).toHaveLength(11);
});

it('offers no download offline', async () => {
  const { netInfo } = await renderDownloads();
  await act(async () => netInfo.setOnline(false));
  expect(screen.getByText('Connect to download')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Download/ })).toBeNull();
});
