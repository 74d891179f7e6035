// Synthesises the sound effects in src/assets/sounds/. Requires ffmpeg.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/sounds');

// Each note is [frequency in Hz, start time in seconds].
const EFFECTS = {
  correct: {
    notes: [
      [783.99, 0],
      [1046.5, 0.1],
    ],
    durationSeconds: 0.6,
  },
  incorrect: {
    notes: [
      [392, 0],
      [329.63, 0.14],
    ],
    durationSeconds: 0.6,
  },
  finished: {
    notes: [
      [523.25, 0],
      [659.25, 0.12],
      [783.99, 0.24],
      [1046.5, 0.38],
      [1318.51, 0.4],
    ],
    durationSeconds: 1.2,
  },
};

/** A fundamental and a quieter octave, with a 6 ms attack and exponential decay. */
function buildNoteExpression([frequency, startSeconds]) {
  const time = `max(t-${startSeconds},0)`;
  const phase = `2*PI*${frequency}*${time}`;
  const envelope = `min(${time}/0.006,1)*exp(-8*${time})`;
  return `0.2*${envelope}*(sin(${phase})+0.2*sin(2*${phase}))`;
}

for (const [name, { notes, durationSeconds }] of Object.entries(EFFECTS)) {
  const expression = notes.map(buildNoteExpression).join('+');
  execFileSync('ffmpeg', [
    ...['-y', '-loglevel', 'error', '-f', 'lavfi'],
    ...['-i', `aevalsrc='${expression}':s=44100:d=${durationSeconds}`],
    ...['-af', `afade=t=out:st=${durationSeconds - 0.1}:d=0.1`],
    ...['-b:a', '64k', '-bitexact'],
    path.join(OUTPUT_DIRECTORY, `${name}.mp3`),
  ]);
}
