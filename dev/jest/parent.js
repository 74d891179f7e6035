import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/config/constants';
import { emitAppState } from './appState';
import { pressButton, WAIT_OPTIONS } from './renderApp';

export const findText = text => screen.findByText(text, {}, WAIT_OPTIONS);

export const GATE_QUESTION_PATTERN = /^(\d+) × (\d+) =$/;

export async function readGateProduct() {
  const { props } = await findText(GATE_QUESTION_PATTERN);
  const [, first, second] = props.children.match(GATE_QUESTION_PATTERN);
  return first * second;
}

async function submitGateAnswer(answer) {
  for (const digit of String(answer)) {
    await pressButton(digit);
  }
  await pressButton('Confirm');
}

export const passGate = async () => submitGateAnswer(await readGateProduct());

export const missGate = () => submitGateAnswer(1);

/** From Home. */
export async function openParentCorner() {
  await pressButton('Parent Corner');
  await passGate();
}

/** From Home. */
export async function openParentSettings() {
  await openParentCorner();
  await pressControl('radio', 'Settings');
}

/** Moves the device clock, and has the app notice as on a return to the foreground. */
export async function shiftClock({ clock }, milliseconds) {
  clock.advance(milliseconds);
  await act(async () => emitAppState('active'));
}

export const endTrial = services => shiftClock(services, 11 * DAY_MS);

/** From Home, after the trial. */
export async function openLockedTense() {
  await pressButton(/^Simple/);
  await pressButton(/^Past Simple/);
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name }, WAIT_OPTIONS);
  await act(async () => fireEvent.press(control));
}
