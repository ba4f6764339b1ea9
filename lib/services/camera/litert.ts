import { loadAndCompile, loadLiteRt, getGlobalLiteRtPromise, supportsFeature } from '@litertjs/core';
import compatibleWasm from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import fastWasm from '@litertjs/core/wasm/litert_wasm_internal.wasm';
import { Asset } from 'expo-asset';

import moveNet from '@/assets/model/movenet-lightning.tflite';

import { asModel, type Model } from './litert-model';

async function download(asset: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`A file of the model could not be read (HTTP ${response.status}).`);
  return new Uint8Array(await response.arrayBuffer());
}

/**
 * LiteRT expects to fetch a script that defines `ModuleFactory`, with its wasm beside it. Here both come
 * from the app's own bundle, so the factory is defined first and the script is an empty one.
 */
async function startRuntime(): Promise<unknown> {
  const [{ default: instantiate }, wasmBinary] = await Promise.all(
    (await supportsFeature('relaxedSimd'))
      ? [import('@litertjs/core/wasm/litert_wasm_internal.js'), download(fastWasm)]
      : [import('@litertjs/core/wasm/litert_wasm_compat_internal.js'), download(compatibleWasm)],
  );
  // The runtime prints routine notes as errors; real failures are thrown.
  Object.assign(globalThis, { ModuleFactory: () => instantiate({ wasmBinary, printErr: () => undefined }) });
  return loadLiteRt('data:text/javascript,//.js');
}

/** MoveNet in the browser, on WebAssembly. */
export async function loadModel(): Promise<Model> {
  await (getGlobalLiteRtPromise() ?? startRuntime());
  return asModel(await loadAndCompile(await download(moveNet), { accelerator: 'wasm' }));
}
