declare module '*.tflite' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const asset: number;
  export default asset;
}

declare module '@litertjs/core/wasm/*.js' {
  export default function instantiate(options: object): Promise<unknown>;
}
