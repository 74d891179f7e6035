// Runs pytest with the development database default. Arguments go to pytest.
const {
  checkPrerequisites,
  createServerEnvironment,
  runPython,
} = require('./support/server');

const env = createServerEnvironment();
checkPrerequisites(env);
runPython(['-m', 'pytest', ...process.argv.slice(2)], env);
