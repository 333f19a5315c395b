import { Platform } from 'react-native';

declare const process: { env: { EXPO_OS?: string } };

// Expo's modules read this value as they load. Only Expo's own Babel preset
// inlines it, and the app is bundled with React Native's.
process.env.EXPO_OS = Platform.OS;
