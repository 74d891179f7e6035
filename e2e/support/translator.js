const fs = require('node:fs');
const path = require('node:path');

const { createInstance } = require('i18next');

function readTranslations(language) {
  const directory = path.join(__dirname, '../../src/translations', language);
  const fileNames = fs.readdirSync(directory).filter(n => n.endsWith('.json'));
  return Object.assign(
    {},
    ...fileNames.map(fileName => require(path.join(directory, fileName))),
  );
}

/** Returns the app's `t` function, so that one flow can run in either language. */
function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: readTranslations(language) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

module.exports = { createTranslator };
