const { test: baseTest, expect } = require('@playwright/test');

/** Controls the preview through `window.preview`, which dev/index.js sets. */
function createPreviewDriver(page) {
  const waitForPreview = () => page.waitForFunction(() => window.preview);

  return {
    async open() {
      await page.goto('/?frame=none');
      await waitForPreview();
    },

    /** Keeps storage, downloaded files and settings. */
    async restart() {
      await page.reload();
      await waitForPreview();
    },

    /** `changes` has keys of dev/preview/previewSettings.js. */
    updateSettings: changes =>
      page.evaluate(value => window.preview.updateSettings(value), changes),

    /** Calls a control of dev/fakeBilling.js. */
    callBilling: (methodName, argument) =>
      page.evaluate(
        ([name, value]) => window.preview.billing[name](value),
        [methodName, argument],
      ),

    /** Lists each playback since the app started, as the browser reports it. */
    listPlaybacks: () =>
      page.evaluate(() =>
        window.preview.Sound.playbacks.map(({ path, element }) => ({
          path,
          speed: element.playbackRate,
          positionSeconds: element.currentTime,
          isPlaying: !element.paused,
        })),
      ),

    /** Lists the paths in the documents directory. */
    listFiles: () =>
      page.evaluate(() => [...window.preview.disk.entries.keys()]),

    deleteFile: path =>
      page.evaluate(value => {
        window.preview.disk.entries.delete(value);
        return window.preview.disk.saveChanges();
      }, path),
  };
}

/** Adds the `preview` fixture: a fresh install, open. Page errors fail the test. */
const test = baseTest.extend({
  preview: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    const preview = createPreviewDriver(page);
    await preview.open();
    await runTest(preview);
    expect(pageErrors).toEqual([]);
  },
});

module.exports = { test, expect, createPreviewDriver };
