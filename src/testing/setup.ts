import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Without layout a real sheet never finishes closing. The mock renders it in place.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// The library's own cleanup first yields to the event loop, where a pending
// answer or list layout updates the finished test's tree outside act().
afterEach(cleanupAsync);
