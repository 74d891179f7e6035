export const MASCOT_ASPECT_RATIO = 200 / 240;

const INK = '#3B3563';
const OUTLINE = `stroke="${INK}" stroke-width="4" stroke-linejoin="round" stroke-linecap="round"`;
const FUR = `fill="#FFFDF9" ${OUTLINE}`;
const LINE = `fill="none" ${OUTLINE}`;

const drawEar = (x, angle) =>
  `<g transform="rotate(${angle} ${x} 84)"><ellipse cx="${x}" cy="46" rx="17" ry="41" ${FUR}/><ellipse cx="${x}" cy="48" rx="8" ry="28" fill="#FFB8C6"/></g>`;

const drawArm = (x, y, angle) =>
  `<ellipse cx="${x}" cy="${y}" rx="10" ry="20" transform="rotate(${angle} ${x} ${y})" ${FUR}/>`;

const drawOpenEye = x =>
  `<ellipse cx="${x}" cy="113" rx="7" ry="9" fill="${INK}"/><circle cx="${
    x + 2.5
  }" cy="109" r="2.8" fill="#fff"/>`;

const ARMS = {
  down: drawArm(60, 186, 28) + drawArm(140, 186, -28),
  waving: drawArm(60, 186, 28) + drawArm(148, 168, 52),
  up: drawArm(52, 168, -52) + drawArm(148, 168, 52),
};

const EYES = {
  open: drawOpenEye(78) + drawOpenEye(122),
  smiling: `<path d="M70 116q8-12 16 0M114 116q8-12 16 0" ${LINE}/>`,
  closed: `<path d="M70 112q8 9 16 0M114 112q8 9 16 0" ${LINE}/>`,
};

const MOUTHS = {
  open: `<path d="M89 132q11 4 22 0q-1 15-11 15t-11-15z" fill="#E8506B" stroke="${INK}" stroke-width="3" stroke-linejoin="round"/><path d="M95 134h10v5h-10z" fill="#fff"/>`,
  closed: `<path d="M93 136q7 4 14 0" ${LINE}/>`,
  round: `<ellipse cx="100" cy="139" rx="4.5" ry="5.5" fill="${INK}"/>`,
};

const ACCESSORIES = {
  none: '',
  snore: `<path d="M160 82h14l-14 16h14M176 50h18l-18 21h18" fill="none" stroke="#6250C8" stroke-width="4" stroke-linejoin="round" stroke-linecap="round"/>`,
  cloud: `<path d="M150 208a13 13 0 0 1 1-26a17 17 0 0 1 32 2a12 12 0 0 1 1 24z" fill="#DDF1FD" ${OUTLINE}/><path d="M161 186l13 14M174 186l-13 14" ${LINE}/>`,
  padlock: `<path d="M155 188v-10a12 12 0 0 1 24 0v10" ${LINE}/><rect x="146" y="187" width="42" height="34" rx="8" fill="#FFC928" ${OUTLINE}/><path d="M167 200v9" ${LINE}/>`,
};

// prettier-ignore
const POSES = {
  wave: { earAngles: [-10, 14], arms: 'waving', eyes: 'open', mouth: 'open' },
  cheer: { earAngles: [-20, 20], arms: 'up', eyes: 'smiling', mouth: 'open' },
  think: { earAngles: [-10, 48], arms: 'down', eyes: 'open', mouth: 'closed' },
  sleep: { earAngles: [-52, -14], arms: 'down', eyes: 'closed', mouth: 'round', accessory: 'snore' },
  offline: { earAngles: [-46, 46], arms: 'down', eyes: 'open', mouth: 'round', accessory: 'cloud' },
  locked: { earAngles: [-10, 32], arms: 'down', eyes: 'open', mouth: 'closed', accessory: 'padlock' },
};

const BODY = `<ellipse cx="100" cy="190" rx="39" ry="38" ${FUR}/><ellipse cx="74" cy="225" rx="21" ry="10" ${FUR}/><ellipse cx="126" cy="225" rx="21" ry="10" ${FUR}/><path d="M65 152q35 14 70 0l2 12q-37 20-74 0z" fill="#028BD3" ${OUTLINE}/>`;

const HEAD = `<ellipse cx="100" cy="116" rx="55" ry="44" ${FUR}/><ellipse cx="63" cy="129" rx="9" ry="6" fill="#FFC9D3"/><ellipse cx="137" cy="129" rx="9" ry="6" fill="#FFC9D3"/><path d="M94 122q6-3 12 0q-2 7-6 7t-6-7z" fill="#F2788F"/>`;

const WATCH = `<circle cx="100" cy="193" r="18" fill="#FFC928" ${OUTLINE}/><circle cx="100" cy="193" r="11.5" fill="#fff"/><path d="M100 186v7l5 3" fill="none" stroke="${INK}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>`;

export function createMascotSvg(pose) {
  const { earAngles, arms, eyes, mouth, accessory = 'none' } = POSES[pose];
  const layers = [
    drawEar(76, earAngles[0]),
    drawEar(124, earAngles[1]),
    ARMS[arms],
    BODY,
    HEAD,
    EYES[eyes],
    MOUTHS[mouth],
    WATCH,
    ACCESSORIES[accessory],
  ];
  return `<svg viewBox="0 0 200 240">${layers.join('')}</svg>`;
}
