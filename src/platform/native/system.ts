import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SystemControls } from '../types';

export const system: SystemControls = {
  openAppSettings: () => Linking.openSettings(),

  // iOS has no public link to its date and time settings.
  openDateSettings: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : Linking.sendIntent('android.settings.DATE_SETTINGS'),

  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),

  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
