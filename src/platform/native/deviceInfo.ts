import {
  getBatteryLevel,
  getModel,
  getUniqueId,
  getVersion,
} from 'react-native-device-info';
import type { DeviceInfo } from '../types';

export const deviceInfo: DeviceInfo = {
  appVersion: getVersion(),
  model: getModel(),
  getUniqueId,
  async getBatteryLevel() {
    const batteryLevel = await getBatteryLevel();
    return batteryLevel >= 0 ? batteryLevel : null;
  },
};
