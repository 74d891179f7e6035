// Parses the app's Swift and Kotlin sources. It finds syntax errors only; type
// errors need the platform SDKs.
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');
const SOURCE_SETS = [
  { language: 'swift', directory: 'ios/TenseHop', extension: '.swift' },
  {
    language: 'kotlin',
    directory: 'android/app/src/main/java/app/tensehop',
    extension: '.kt',
  },
];

/** The parser reports an unexpected token as an ERROR node and a missing one as an empty leaf. */
function findSyntaxErrors(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node];
  }
  return node.children().flatMap(findSyntaxErrors);
}

registerDynamicLanguage({ kotlin, swift });

for (const { language, directory, extension } of SOURCE_SETS) {
  const fileNames = fs
    .readdirSync(path.join(ROOT, directory))
    .filter(name => name.endsWith(extension));
  for (const fileName of fileNames) {
    const source = fs.readFileSync(
      path.join(ROOT, directory, fileName),
      'utf8',
    );
    for (const node of findSyntaxErrors(parse(language, source).root())) {
      const lineNumber = node.range().start.line + 1;
      console.error(`${directory}/${fileName}:${lineNumber}: syntax error`);
      process.exitCode = 1;
    }
  }
  console.log(`Parsed ${fileNames.length} ${language} files`);
}
