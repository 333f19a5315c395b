import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { share } from './share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = { uri: 'file:///cache/a.csv', name: 'a.csv', type: 'text/csv' };

beforeEach(() => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
});

it('shares a file through the built-in Share on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await share.shareFile(file);

  expect(Share.share).toHaveBeenLastCalledWith({ url: file.uri });
});

it('shares a file through expo-sharing on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await share.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'text/csv',
    dialogTitle: 'a.csv',
  });
});

it('shares text as a message', async () => {
  await share.shareText('Join code');

  expect(Share.share).toHaveBeenLastCalledWith({ message: 'Join code' });
});
