import { screen } from '@testing-library/react-native';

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
