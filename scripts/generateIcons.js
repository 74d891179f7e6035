// Renders the app icons and launch logos of both native projects from the
// layers in src/assets/icons/. Requires ffmpeg with librsvg (Debian's has it).
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/TenseHop/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAYER_NAMES = ['background', 'foreground', 'monochrome'];
const LAUNCH_LOGO_SIZE = 160;

function readLayer(name) {
  return fs.readFileSync(
    path.join(ROOT, `src/assets/icons/${name}.svg`),
    'utf8',
  );
}

/** Crops the 108-unit layers to the central 72 units that a launcher shows. */
function composeIcon({ cornerRadius, borderWidth = 0 }) {
  const layers = ['background', 'foreground']
    .map(name =>
      readLayer(name).replace('<svg', '<svg width="108" height="108"'),
    )
    .join('');
  const shape = `x="18" y="18" width="72" height="72" rx="${cornerRadius}"`;
  const border = `<rect ${shape} fill="none" stroke="#3B3563" stroke-width="${2 * borderWidth}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
    <clipPath id="shape"><rect ${shape}/></clipPath>
    <g clip-path="url(#shape)">${layers}${border}</g>
  </svg>`;
}

function renderPng(svg, { size, outputPath, pixelFormat = 'rgba' }) {
  const absolutePath = path.join(ROOT, outputPath);
  fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
  execFileSync(
    'ffmpeg',
    [
      ...['-y', '-loglevel', 'error', '-f', 'svg_pipe'],
      ...['-frame_size', String(Buffer.byteLength(svg))],
      ...['-width', String(size), '-height', String(size), '-i', '-'],
      // librsvg produces premultiplied alpha, and PNG stores straight alpha.
      ...['-vf', 'format=gbrap,unpremultiply=inplace=1'],
      ...['-pix_fmt', pixelFormat, '-pred', 'mixed', '-bitexact', absolutePath],
    ],
    { input: svg },
  );
}

// The border separates the white mascot from the light launch background.
const launchLogo = composeIcon({ cornerRadius: 36, borderWidth: 1.4 });

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  renderPng(composeIcon({ cornerRadius: 16 }), {
    size: 48 * scale,
    outputPath: `${directory}/ic_launcher.png`,
  });
  for (const name of LAYER_NAMES) {
    renderPng(readLayer(name), {
      size: 108 * scale,
      outputPath: `${directory}/ic_launcher_${name}.png`,
    });
  }
}

renderPng(launchLogo, {
  size: LAUNCH_LOGO_SIZE * ANDROID_SCALES.xxxhdpi,
  outputPath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_logo.png`,
});
renderPng(composeIcon({ cornerRadius: 0 }), {
  size: 512,
  outputPath: 'android/app/src/main/ic_launcher-playstore.png',
});

// Xcode derives every iOS size from this image. The App Store rejects an alpha channel.
renderPng(composeIcon({ cornerRadius: 0 }), {
  size: 1024,
  outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  pixelFormat: 'rgb24',
});
for (const scale of [2, 3]) {
  renderPng(launchLogo, {
    size: LAUNCH_LOGO_SIZE * scale,
    outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
  });
}
