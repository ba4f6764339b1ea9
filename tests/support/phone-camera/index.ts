import { act } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { freshState, native } from './native';
import { fitted, type Scene } from './picture';

/**
 * A phone's camera, for `.test.tsx` files. Only native code is replaced: `PoseCamera`, the JavaScript of the
 * camera's libraries, the worklet and the model are the real ones. Import this before any of them.
 */

jest.mock('react-native-nitro-modules', () => jest.requireActual('./native').nitroModules);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/src/mock'),
  ...jest.requireActual('./worklets').worklets,
}));
jest.mock('@/assets/model/movenet-lightning.tflite', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///model.tflite' }) }) },
}));

afterAll(() => native.model?.close());

const notify = (listeners: Set<() => void>) => listeners.forEach((report) => report());

export function phoneCamera(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const state = (native.state = freshState(platform));
  return {
    state,

    /** Turns the phone clockwise from upright. A phone's interface never turns upside down. */
    hold(degrees: number, rotation: 'locked' | 'free') {
      state.degrees.device = degrees;
      if (rotation === 'free' && degrees !== 180) state.degrees.interface = degrees;
      act(() => Object.values(state.orientationListeners).forEach(notify));
    },

    /**
     * Comes back to the app with the phone turned. HybridInterfaceOrientationManager.swift listens only for the
     * phone to turn, and that happened while the app was away.
     */
    returnTurned(degrees: number) {
      state.degrees = { device: degrees, interface: degrees };
      const { calls, results } = jest.mocked(AppState.addEventListener).mock;
      const listening = calls.filter((_, at) => results[at].value.remove.mock.calls.length === 0);
      act(() => {
        notify(state.orientationListeners.device);
        for (const [, listener] of listening) listener('active');
      });
    },

    /** Delivers one frame, if the camera is running. */
    film: (scene: Scene, timeMs: number) => act(async () => state.session?.capture(scene, timeMs)),

    isFilming: () => Boolean(state.session?.isRunning && state.session.wiring?.output.onFrame),

    /** The preview, in a view of this size. */
    preview: (view: { width: number; height: number }) =>
      fitted(state.session!.preview(), view, state.resizeMode),

    /** What is still alive in native memory. */
    leftovers: () => [
      ...[...state.held].map((object) => object.constructor.name),
      ...native.outputs.filter((output) => output.onFrame).map(() => 'frame callback'),
    ],
  };
}
