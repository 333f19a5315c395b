import Config from 'react-native-config';
import { readBuildSettings } from './buildSettings';

jest.mock('react-native-config', () => ({}));

it('removes the trailing slash of SERVER_URL', () => {
  Config.SERVER_URL = 'https://time.example.com/';

  expect(readBuildSettings().serverUrl).toBe('https://time.example.com');
});

it.each([undefined, '', 'time.example.com'])(
  'rejects SERVER_URL %p',
  serverUrl => {
    Config.SERVER_URL = serverUrl;

    expect(readBuildSettings).toThrow('invalid SERVER_URL in .env');
  },
);
