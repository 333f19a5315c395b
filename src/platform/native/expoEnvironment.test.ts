import { Platform } from 'react-native';
import './expoEnvironment';

it("tells Expo's modules the platform", () => {
  expect(process.env.EXPO_OS).toBe(Platform.OS);
});
