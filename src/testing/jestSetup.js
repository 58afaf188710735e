import logger from '@nozbe/watermelondb/utils/common/logger';
import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

logger.silence();
// Tests wait on a real database, which can exceed the 1 s default on a busy machine.
configure({asyncUtilTimeout: 60_000});
