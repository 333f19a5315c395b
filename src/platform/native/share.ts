import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { ShareAdapter } from '../types';

export const share: ShareAdapter = {
  async shareFile({ uri, name, type }) {
    if (Platform.OS === 'ios') {
      await Share.share({ url: uri });
    } else {
      // React Native's Share ignores `url` on Android.
      await shareAsync(uri, { mimeType: type, dialogTitle: name });
    }
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
