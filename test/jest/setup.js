// Third-party native views are mocked here, with their makers' own mocks. Our code never is.
import '@shopify/flash-list/jestSetup';
import '@shopify/react-native-skia/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Its maker has no mock. Tests read no shape, and the real ones are a quarter of all that renders.
jest.mock('react-native-svg', () => jest.requireActual('./svgViews.js'));

// Gesture Handler's mock reads this deprecated view, which would warn in every file. We never use it.
Object.defineProperty(jest.requireActual('react-native'), 'DrawerLayoutAndroid', { value: null });

// The preset makes this a mock, which would record each of React's many thousand calls.
performance.now = Date.now;

configure({ asyncUtilTimeout: 20_000 });

// A real server and database answer in their own time, outside `act`. Tests wait with `findBy`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
