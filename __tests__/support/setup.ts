import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

// Only libraries' native halves are replaced. The app's own modules never are.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });
fc.configureGlobal({ seed: 20270108 });

// Answers come from a real server whenever they come, so no `act` can wrap them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
