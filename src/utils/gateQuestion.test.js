import { drawGateQuestion } from './gateQuestion';

afterEach(() => jest.restoreAllMocks());

describe('drawGateQuestion', () => {
  it.each([
    [0, { multiplicand: 12, multiplier: 6, product: 72 }],
    [0.999, { multiplicand: 19, multiplier: 9, product: 171 }],
  ])('maps the random value %d to %j', (randomValue, expected) => {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    expect(drawGateQuestion()).toEqual(expected);
  });

  it('never repeats the previous product', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    expect(drawGateQuestion(drawGateQuestion()).product).not.toBe(72);
  });
});
