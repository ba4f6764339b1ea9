import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import moveNet from '@/assets/model/movenet-lightning.tflite';

/** MoveNet on a phone's CPU. */
export async function loadModel(): Promise<TfliteModel> {
  // In an Android release build a bundled asset is a resource name, which the loader cannot open.
  const { localUri, uri } = await Asset.fromModule(moveNet).downloadAsync();
  return loadTensorflowModel({ url: localUri ?? uri }, []);
}
