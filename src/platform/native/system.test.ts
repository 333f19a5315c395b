import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { system } from './system';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it("opens the app's settings", async () => {
  await system.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the date settings on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await system.openDateSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.DATE_SETTINGS',
  );
});

it('opens the Settings app for the date on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await system.openDateSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('keeps the screen awake', () => {
  system.setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalled();
});

it('restores the screen timeout', () => {
  system.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

it('fades out the splash screen', async () => {
  await system.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
