import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, waitFor } from '@testing-library/react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { Camera, useFrameOutput } from 'react-native-vision-camera';
import { useResizer } from 'react-native-vision-camera-resizer';

import { PoseCamera } from '@/components/camera/PoseCamera';

jest.mock('@/assets/model/movenet-lightning.tflite', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///model.tflite' }) }) },
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-vision-camera-resizer', () => ({ useResizer: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useFrameOutput: jest.fn(),
}));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (listener, value) => listener(value),
  createSynchronizable: (value) => ({ getDirty: () => value, setBlocking: (next) => void (value = next) }),
}));

const RESIZER = { resize: () => ({ getPixelBuffer: () => new ArrayBuffer(480 * 480 * 3), dispose() {} }) };
const cameraProps = () => jest.mocked(Camera as unknown as jest.Mock).mock.lastCall[0];
const worklet = () => jest.mocked(useFrameOutput).mock.lastCall![0].onFrame!;

beforeEach(() => {
  jest.mocked(useResizer).mockReturnValue({ resizer: RESIZER } as never);
  jest
    .mocked(loadTensorflowModel)
    .mockResolvedValue({ runSync: () => [new Float32Array(51).buffer] } as never);
});

function mount() {
  const client = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const listeners = { onPose: jest.fn(), onFailure: jest.fn(), onRotation: jest.fn() };
  const tree = (props = {}) => (
    <QueryClientProvider client={client}>
      <PoseCamera facing="front" fit="cover" active intervalMs={60} {...listeners} {...props} />
    </QueryClientProvider>
  );
  const { rerender } = render(tree());
  return { ...listeners, change: (props: object) => rerender(tree(props)) };
}

test('starts once the model has loaded from a file, and stops when told', async () => {
  const { change } = mount();
  expect(cameraProps().isActive).toBe(false);
  await waitFor(() => expect(cameraProps().isActive).toBe(true));
  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'file:///model.tflite' }, []);
  change({ active: false });
  expect(cameraProps().isActive).toBe(false);
});

test('a new interval reaches the running worklet without replacing it', async () => {
  const { change, onPose } = mount();
  await waitFor(() => expect(cameraProps().isActive).toBe(true));
  const running = worklet();
  change({ intervalMs: 330 });
  expect(worklet()).toBe(running);
  for (const timestamp of [1, 1.1, 1.2, 1.4])
    running({ timestamp, width: 640, height: 480, dispose() {} } as never);
  expect(onPose.mock.calls.map(([{ timeMs }]) => timeMs)).toEqual([1000, 1400]);
});

test('reports failures of the model, the resizer and the camera', async () => {
  jest.mocked(loadTensorflowModel).mockRejectedValue(new Error('Bad model'));
  jest.mocked(useResizer).mockReturnValue({ error: new Error('No Vulkan') } as never);
  const { onFailure } = mount();
  await waitFor(() => expect(onFailure).toHaveBeenCalledTimes(2));
  cameraProps().onError(new Error('In use'));
  expect(onFailure.mock.calls.flat()).toEqual([
    { source: 'camera', cause: 'No Vulkan' },
    { source: 'model', cause: 'Bad model' },
    { source: 'camera', cause: 'In use' },
  ]);
});
