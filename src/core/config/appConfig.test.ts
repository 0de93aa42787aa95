import { createAppConfig } from './appConfig';

const URLS = { apiUrl: 'https://app.library.example', portalUrl: 'https://portal.example/' };

test('removes a trailing slash from the API URL', () => {
  const config = createAppConfig({ ...URLS, apiUrl: 'https://library.example/app/' });

  expect(config.apiUrl).toBe('https://library.example/app');
});

test.each([undefined, '', 'library.example', 'ftp://library.example'])(
  'names the variable if the API URL is %p',
  (apiUrl) => {
    expect(() => createAppConfig({ ...URLS, apiUrl })).toThrow('EXPO_PUBLIC_API_URL');
  },
);
