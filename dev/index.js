import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';

import App from '../App';
import { name as appName } from '../app.json';
import { createPreviewServices } from './preview/createPreviewServices';
import { DeveloperPanel } from './preview/DeveloperPanel';
import { createFontScaleStyleSheet } from './preview/fontScaleLimits';
import { createPreviewSettings } from './preview/previewSettings';

const MINIMUM_FRAMED_WIDTH = 820;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
// Phones shorter than this have a status bar and a home button.
const MINIMUM_NOTCHED_HEIGHT = 700;
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

const isFramed =
  new URLSearchParams(window.location.search).get('frame') !== 'none' &&
  window.innerWidth >= MINIMUM_FRAMED_WIDTH;
document.documentElement.classList.toggle('framed', isFramed);

const settings = createPreviewSettings();
const { services, fakes } = await createPreviewServices(settings);
// A phone has its fonts before the first layout. Noto Sans CJK is optional.
await Promise.allSettled(Array.from(document.fonts, font => font.load()));

// The hook through which e2e/support/preview.js controls the preview.
window.preview = { ...settings, ...fakes };

const rootTag = document.getElementById('app');
const { clientWidth: width, clientHeight: height } = rootTag;
const initialMetrics = {
  frame: { x: 0, y: 0, width, height },
  insets:
    isFramed || height >= MINIMUM_NOTCHED_HEIGHT
      ? NOTCHED_PHONE_INSETS
      : SMALL_PHONE_INSETS,
};

function applyDisplaySettings() {
  const { textScalePercent, keyboardHeight } = settings.getSettings();
  const { style } = document.documentElement;
  style.setProperty('--inset-top', `${initialMetrics.insets.top}px`);
  style.setProperty('--inset-bottom', `${initialMetrics.insets.bottom}px`);
  style.setProperty('--text-scale', textScalePercent / 100);
  style.setProperty('--keyboard-height', `${keyboardHeight}px`);
}

document.adoptedStyleSheets.push(createFontScaleStyleSheet());
applyDisplaySettings();
settings.subscribe(applyDisplaySettings);

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag,
  initialProps: { services, initialMetrics },
});

if (isFramed) {
  createRoot(document.getElementById('panel')).render(
    <DeveloperPanel preview={window.preview} />,
  );
}
