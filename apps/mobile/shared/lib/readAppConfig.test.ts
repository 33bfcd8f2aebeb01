import { readAppConfig } from './readAppConfig';

test.each(['', 'api.shelflight.test', 'http://api.shelflight.test'])(
  'EXPO_PUBLIC_API_URL="%s" is refused by name',
  (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    expect(readAppConfig).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('a trailing slash is removed from the API address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.shelflight.test/';

  expect(readAppConfig().apiUrl).toBe('https://api.shelflight.test');
});
