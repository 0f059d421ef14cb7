import { configure } from '@testing-library/react-native';
import '../locales/i18n';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Only a failing test waits this long. A screen's first visit includes compiling it.
configure({ asyncUtilTimeout: 30_000 });
