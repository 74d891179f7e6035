import { resolveApiUrl } from './environment';

describe('resolveApiUrl', () => {
  it('prefers configuredUrl and drops its trailing slash', () => {
    const apiUrl = resolveApiUrl({
      configuredUrl: 'https://api.example.com/',
      bundleUrl: 'http://localhost:8081/index.bundle',
    });
    expect(apiUrl).toBe('https://api.example.com');
  });

  it.each(['localhost', '10.0.2.2', '192.168.1.20'])(
    'uses the Metro host %s when configuredUrl is empty',
    host => {
      const bundleUrl = `http://${host}:8081/index.bundle?platform=ios`;
      expect(resolveApiUrl({ configuredUrl: '', bundleUrl })).toBe(
        `http://${host}:8000`,
      );
    },
  );

  it.each(['assets://index.android.bundle', 'file:///app/main.jsbundle'])(
    'requires configuredUrl for the embedded bundle %s',
    bundleUrl => {
      expect(() => resolveApiUrl({ configuredUrl: '', bundleUrl })).toThrow(
        'TENSEHOP_API_URL is required',
      );
    },
  );
});
