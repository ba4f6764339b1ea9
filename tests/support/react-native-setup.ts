import { configure } from '@testing-library/react-native';

// The default of one second would make each wait a test of the machine's speed.
configure({ asyncUtilTimeout: 30_000 });

// Animations need the worklets' native runtime, which Jest lacks.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
