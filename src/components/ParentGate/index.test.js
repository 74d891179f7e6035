import { act, screen } from '@testing-library/react-native';
import { emitAppState } from '../../../dev/jest/appState';
import {
  findText,
  GATE_QUESTION_PATTERN,
  missGate,
  openParentCorner,
  passGate,
  readGateProduct,
  shiftClock,
} from '../../../dev/jest/parent';
import {
  pressButton,
  renderApp,
  renderHome,
} from '../../../dev/jest/renderApp';
import { DAY_MS } from '../../config/constants';

async function renderGate() {
  const services = await renderHome();
  await pressButton('Parent Corner');
  return services;
}

async function renderLockout() {
  const services = await renderGate();
  await missGate();
  await missGate();
  await missGate();
  return services;
}

describe('the Parent Gate', () => {
  it('hides Parent Corner until the answer is correct', async () => {
    await renderGate();
    expect(
      screen.queryByText('Reset progress', { includeHiddenElements: true }),
    ).toBeNull();
    await passGate();
    expect(screen.getByText('Reset progress')).toBeOnTheScreen();
  });

  it('asks a new question after a miss', async () => {
    await renderGate();
    const firstProduct = await readGateProduct();
    await missGate();
    expect(await readGateProduct()).not.toBe(firstProduct);
  });

  it('takes three digits at most, and deletes the last', async () => {
    await renderGate();
    for (const name of ['1', '2', '3', '4', 'Delete']) {
      await pressButton(name);
    }
    expect(screen.getByTestId('gate-answer')).toHaveTextContent('12');
  });

  it('counts misses across visits', async () => {
    await renderGate();
    await missGate();
    await missGate();
    await pressButton('Back');
    await pressButton('Parent Corner');
    await missGate();
    expect(screen.getByText('Try again in 30 s')).toBeOnTheScreen();
  });
});

describe('the lockout', () => {
  it('ends after 30 seconds', async () => {
    const services = await renderLockout();
    await shiftClock(services, 29_000);
    expect(screen.queryByText(GATE_QUESTION_PATTERN)).toBeNull();
    services.clock.advance(1000);
    expect(await findText(GATE_QUESTION_PATTERN)).toBeOnTheScreen();
  });

  it('keeps counting after the clock is set back', async () => {
    const services = await renderLockout();
    await shiftClock(services, -DAY_MS);
    await shiftClock(services, 10_000);
    expect(screen.getByText('Try again in 20 s')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const services = await renderLockout();
    screen.unmount();
    renderApp(services);
    await pressButton('Parent Corner');
    expect(screen.getByText('Try again in 30 s')).toBeOnTheScreen();
  });
});

describe('a pass', () => {
  it('ends on leaving the parent screens', async () => {
    await renderHome();
    await openParentCorner();
    await pressButton('Back');
    await pressButton('Parent Corner');
    expect(screen.getByText(GATE_QUESTION_PATTERN)).toBeOnTheScreen();
  });

  it('ends in the background', async () => {
    await renderHome();
    await openParentCorner();
    await act(async () => emitAppState('background'));
    expect(screen.getByText(GATE_QUESTION_PATTERN)).toBeOnTheScreen();
  });

  it('survives a system overlay', async () => {
    await renderHome();
    await openParentCorner();
    await act(async () => emitAppState('inactive'));
    expect(screen.getByText('Reset progress')).toBeOnTheScreen();
  });
});
