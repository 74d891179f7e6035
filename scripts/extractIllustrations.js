// Copies the Fluent Emoji icons in use out of the icon set, for the lessons and for the app.
const fs = require('node:fs');
const path = require('node:path');
const { icons: iconSet } = require('@iconify-json/fluent-emoji-flat');
const YAML = require('yaml');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const CONTENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/content');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/assets/illustrations');

function renderSvg(name) {
  if (!Object.hasOwn(iconSet.icons, name)) {
    throw new Error(`Fluent Emoji Flat has no icon named "${name}"`);
  }
  const { body, width, height } = { ...iconSet, ...iconSet.icons[name] };
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

function renderSvgsByName(names) {
  return Object.fromEntries(
    [...names].sort().map(name => [name, renderSvg(name)]),
  );
}

function readLessonIconNames() {
  const lessonsDirectory = path.join(CONTENT_DIRECTORY, 'lessons');
  return fs
    .readdirSync(lessonsDirectory, { recursive: true })
    .filter(file => path.basename(file) === 'lesson.yaml')
    .map(file => fs.readFileSync(path.join(lessonsDirectory, file), 'utf8'))
    .flatMap(source => YAML.parse(source).examples)
    .map(example => example.illustration);
}

function writeLessonIllustrations() {
  const outputDirectory = path.join(CONTENT_DIRECTORY, 'illustrations');
  const svgsByName = renderSvgsByName(readLessonIconNames());
  fs.readdirSync(outputDirectory)
    .filter(file => file.endsWith('.svg'))
    .forEach(file => fs.rmSync(path.join(outputDirectory, file)));
  for (const [name, svg] of Object.entries(svgsByName)) {
    fs.writeFileSync(path.join(outputDirectory, `${name}.svg`), `${svg}\n`);
  }
}

function writeAppIllustrations() {
  const names = require(path.join(APP_DIRECTORY, 'names.json'));
  fs.writeFileSync(
    path.join(APP_DIRECTORY, 'icons.json'),
    `${JSON.stringify(renderSvgsByName(names), null, 2)}\n`,
  );
}

writeAppIllustrations();
writeLessonIllustrations();
