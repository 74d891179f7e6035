const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');
const ANDROID_MAIN = 'android/app/src/main';

const readBytes = filePath => fs.readFileSync(path.join(ROOT, filePath));
const readText = filePath => readBytes(filePath).toString();
const listFiles = (directory, pattern) =>
  fs.readdirSync(path.join(ROOT, directory)).filter(name => pattern.test(name));
const captureAll = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const xcodeProject = readText('ios/TenseHop.xcodeproj/project.pbxproj');
const fontNames = listFiles('src/assets/fonts', /\.ttf$/);
const soundNames = listFiles('src/assets/sounds', /\.mp3$/);

describe('Android project', () => {
  it.each([
    ...fontNames.map(name => [`fonts/${name}`, `assets/fonts/${name}`]),
    ...soundNames.map(name => [`sounds/${name}`, `res/raw/${name}`]),
  ])('has a current copy of %s', (sourcePath, copyPath) => {
    const source = readBytes(`src/assets/${sourcePath}`);
    expect(readBytes(`${ANDROID_MAIN}/${copyPath}`).equals(source)).toBe(true);
  });

  it('requests only the network and billing permissions', () => {
    const manifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`);
    expect(
      captureAll(manifest, /<uses-permission android:name="([^"]+)" \/>/g),
    ).toEqual([
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
      'com.android.vending.BILLING',
    ]);
  });
});

describe('iOS project', () => {
  it.each(listFiles('ios/TenseHop', /\.(swift|m)$/))('compiles %s', name => {
    expect(xcodeProject).toContain(`/* ${name} in Sources */,`);
  });

  it.each([...fontNames, ...soundNames])('bundles %s', name => {
    expect(xcodeProject).toContain(`/* ${name} in Resources */,`);
  });

  it.each([...fontNames, 'MaterialDesignIcons.ttf'])('registers %s', name => {
    expect(readText('ios/TenseHop/Info.plist')).toContain(`>${name}</string>`);
  });

  it('exports exactly the selectors that StoreBilling.swift implements', () => {
    const bridge = readText('ios/TenseHop/StoreBillingBridge.m');
    const exportedSelectors = captureAll(
      bridge,
      /RCT_EXTERN_METHOD\(([^]+?)\)\n\n/g,
    ).map(declaration => declaration.match(/\w+:/g).join(''));
    const swiftSource = readText('ios/TenseHop/StoreBilling.swift');
    expect(exportedSelectors).toContain('purchase:resolve:reject:');
    expect(exportedSelectors).toEqual(
      captureAll(swiftSource, /@objc\(([\w:]+:)\)/g),
    );
  });

  it.each([
    ['Debug', '', 0],
    ['Release', 'https://api.example.com', 0],
    ['Release', '', 1],
    ['Release', 'http://api.example.com', 1],
    ['Release', 'https:', 1],
  ])(
    'ends the %s settings check for the address "%s" with status %i',
    (configuration, apiUrl, expectedStatus) => {
      const { status } = spawnSync(
        path.join(ROOT, 'ios/check-release-settings.sh'),
        { env: { CONFIGURATION: configuration, TENSEHOP_API_URL: apiUrl } },
      );
      expect(status).toBe(expectedStatus);
    },
  );
});
