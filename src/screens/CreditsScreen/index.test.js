import { screen } from '@testing-library/react-native';
import { openParentSettings } from '../../../dev/jest/parent';
import { pressButton, renderHome } from '../../../dev/jest/renderApp';
import { dependencies } from '../../../package.json';
import credits from '../../assets/credits.json';
import licenses from '../../assets/licenses.json';

it('credits every dependency of the app', () => {
  expect(credits.libraries.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

it('has the text of every licence that it names', () => {
  const entries = Object.values(credits).flat();
  expect(entries.filter(({ license }) => !licenses[license])).toEqual([]);
});

it('expands a credit to its copyright notice', async () => {
  await renderHome();
  await openParentSettings();
  await pressButton('Credits');
  await pressButton(/^Nunito/);
  expect(screen.getByText(/The Nunito Project Authors/)).toBeOnTheScreen();
});
