export const WIDTH = 320;
export const HEIGHT = 96;
export const AXIS_Y = 80;
export const NOW_X = 160;

const WAVE_STEP = 12;

/**
 * Horizontal positions for each tense: `dots` are single actions, `wave` spans a continuous
 * action, `arrow` leads from an action to the time it is seen from, which `marker` flags.
 */
// prettier-ignore
export const TIMELINES = {
  presentSimple: { dots: [34, 76, 118, 202, 244, 286], illustrations: [76, 244] },
  pastSimple: { dots: [56], illustrations: [56] },
  futureSimple: { dots: [264], illustrations: [264] },
  presentContinuous: { wave: [100, 220], illustrations: [NOW_X] },
  pastContinuous: { wave: [14, 110], illustrations: [62] },
  futureContinuous: { wave: [200, 296], illustrations: [248] },
  presentPerfect: { dots: [56], arrow: [70, 134], marker: NOW_X, illustrations: [50] },
  pastPerfect: { dots: [22], arrow: [40, 92], marker: 104, illustrations: [20] },
  futurePerfect: { dots: [208], arrow: [226, 272], marker: 284, illustrations: [207] },
  presentPerfectContinuous: { wave: [40, NOW_X], marker: NOW_X, illustrations: [88] },
  pastPerfectContinuous: { wave: [8, 104], marker: 104, illustrations: [52] },
  futurePerfectContinuous: { wave: [188, 284], marker: 284, illustrations: [234] },
};

export function createWavePath([startX, endX]) {
  const repeatCount = (endX - startX) / WAVE_STEP - 1;
  const firstCurve = `q${WAVE_STEP / 2} -16 ${WAVE_STEP} 0`;
  return `M${startX} ${AXIS_Y}${firstCurve}${`t${WAVE_STEP} 0`.repeat(
    repeatCount,
  )}`;
}

export function createArrowPath([startX, endX]) {
  const controlX = (startX + endX) / 2;
  return `M${startX} 40Q${controlX} 0 ${endX} 46m-11-4l11 4l3-11`;
}

export function createFlagPath(x) {
  return `M${x} ${AXIS_Y}V34l22 9l-22 9`;
}
