import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import {
  getCameraPermission,
  requestCameraPermission,
} from './cameraPermission';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  ['ios', 'ios.permission.CAMERA'],
  ['android', 'android.permission.CAMERA'],
] as const)('on %s requests %s', async (os, expectedName) => {
  jest.replaceProperty(Platform, 'OS', os);

  await requestCameraPermission();

  expect(request).toHaveBeenLastCalledWith(expectedName);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)('maps the status %s to %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValue(status);

  expect(await getCameraPermission()).toBe(expected);
});
