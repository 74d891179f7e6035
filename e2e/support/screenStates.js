const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');

const { createLearner } = require('./learner');
const { expect, test } = require('./preview');

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=switch], [role=checkbox]';

// `npm run screenshots` sets the directory. `npm test` audits the same states at one size.
const { SCREENSHOT_DIRECTORY } = process.env;

const PHONE = { name: 'phone', viewport: { width: 390, height: 844 } };
const DEVICES = [
  PHONE,
  { name: 'small', viewport: { width: 320, height: 568 } },
  { name: 'tablet', viewport: { width: 1180, height: 820 } },
  { ...PHONE, name: 'large-text', textScalePercent: 200 },
];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          // A FlatList can unmount a row between the query and this measurement.
          .filter(item => item.isConnected)
          .filter(
            item => Math.min(item.offsetWidth, item.offsetHeight) < minSize,
          )
          .map(item => item.ariaLabel),
      MIN_TARGET_SIZE,
    );
}

async function auditState(page, stateName) {
  expect.soft(await listSeriousViolations(page), stateName).toEqual([]);
  expect.soft(await listSmallTargets(page), stateName).toEqual([]);
}

/**
 * Declares a walk through screen states, in both languages. `visitStates` receives
 * { page, preview, learner, capture }, on a fresh install, and calls `capture(stateName)` at each.
 */
function describeScreenStates(title, visitStates) {
  for (const device of SCREENSHOT_DIRECTORY ? DEVICES : [PHONE]) {
    for (const language of ['en', 'zh-Hant']) {
      const variantName = `${device.name}-${language}`;
      test.describe(variantName, () => {
        test.use({
          viewport: device.viewport,
          contextOptions: { reducedMotion: 'reduce' },
        });
        test(`${title} states are accessible`, async ({ page, preview }) => {
          test.slow();
          await preview.updateSettings({
            textScalePercent: device.textScalePercent ?? 100,
          });
          const capture = stateName =>
            SCREENSHOT_DIRECTORY
              ? page.screenshot({
                  path: path.join(
                    SCREENSHOT_DIRECTORY,
                    variantName,
                    `${stateName}.png`,
                  ),
                })
              : auditState(page, stateName);
          const learner = createLearner(page, language);
          await visitStates({ page, preview, learner, capture });
        });
      });
    }
  }
}

module.exports = { describeScreenStates };
