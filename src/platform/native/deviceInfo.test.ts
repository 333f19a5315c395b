import { getBatteryLevel } from 'react-native-device-info';
import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getBatteryLevel: jest.fn(),
  getModel: () => 'Pixel 9',
  getUniqueId: async () => 'device-uid',
  getVersion: () => '1.2.0',
}));

it('reads the model and the app version', () => {
  expect(deviceInfo).toMatchObject({ model: 'Pixel 9', appVersion: '1.2.0' });
});

it("reads the phone's unique id", async () => {
  expect(await deviceInfo.getUniqueId()).toBe('device-uid');
});

it.each([
  [0.42, 0.42],
  [0, 0],
  [-1, null],
])('reports battery level %s as %s', async (batteryLevel, expected) => {
  jest.mocked(getBatteryLevel).mockResolvedValue(batteryLevel);

  expect(await deviceInfo.getBatteryLevel()).toBe(expected);
});
