import { fitted, mirrored, pixelsOf, turned, type Picture, type Scene } from './picture';
import {
  degreesOf,
  PLATFORMS,
  seenBy,
  type Constraint,
  type Facing,
  type MirrorMode,
  type Orientation,
} from './platforms';
import { TfliteModel } from './tflite';
import { HostObject, Thread } from './worklets';

/** The native objects of VisionCamera and its resizer. The libraries' own JavaScript runs on top of them. */

export const freshState = (platform: keyof typeof PLATFORMS) => ({
  platform,
  /** How far clockwise the phone is turned, and the angle at which its interface would be upright. */
  degrees: { device: 0, interface: 0 },
  /** What the phone refuses, if anything. */
  refuses: null as 'the resizer' | 'frames' | 'the model' | null,
  orientationListeners: { device: new Set<() => void>(), interface: new Set<() => void>() },
  session: null as Session | null,
  resizeMode: 'cover',
  /** Resizers, frames and resized frames that were made and not disposed of. */
  held: new Set<HostObject>(),
});

/** The model and the frame outputs last as long as the app, and so outlive a test. */
export const native = {
  state: freshState('ios'),
  model: null as TfliteModel | null,
  outputs: [] as FrameOutput[],
};

const platform = () => PLATFORMS[native.state.platform];

class Held extends HostObject {
  private held = native.state.held.add(this);

  dispose() {
    if (!this.held.delete(this)) throw new Error(`This ${this.constructor.name} has already been disposed!`);
  }
}

class Frame extends Held {
  width: number;
  height: number;

  constructor(
    readonly scene: Scene,
    readonly buffer: Picture,
    readonly orientation: Orientation,
    readonly isMirrored: boolean,
    readonly pixelFormat: string,
    readonly timestamp: number,
  ) {
    super();
    ({ width: this.width, height: this.height } = buffer);
  }
}

class GpuFrame extends Held {
  constructor(private pixels: Uint8Array) {
    super();
  }
  getPixelBuffer = () => this.pixels.buffer;
}

class Resizer extends Held {
  private last?: GpuFrame;

  constructor(private options) {
    super();
    const { channelOrder, dataType, pixelLayout } = options;
    if (`${channelOrder} ${dataType} ${pixelLayout}` !== 'rgb uint8 interleaved') {
      throw new Error('The stand-in resizes only to interleaved 8-bit RGB.');
    }
  }

  // HybridResizer.cpp and .swift, with Resizer.comp and ResizerKernels.metal, whose mappings are the same.
  resize({ scene, buffer, orientation, isMirrored, pixelFormat }: Frame): GpuFrame {
    const { held, refuses } = native.state;
    if (!held.has(this)) throw new Error('This Resizer has already been disposed!');
    if (this.last && held.has(this.last)) throw new Error('Previous GPUFrame is still active.');
    if (refuses === 'frames') throw new Error(platform().frameError);
    if (native.state.platform === 'ios' && pixelFormat !== 'yuv') {
      throw new Error('Unsupported input pixel format.');
    }
    const upright = turned(isMirrored ? mirrored(buffer) : buffer, degreesOf(orientation));
    const { width, height, scaleMode } = this.options;
    return (this.last = new GpuFrame(pixelsOf(fitted(upright, { width, height }, scaleMode), scene)));
  }
}

class FrameOutput extends HostObject {
  thread = new Thread();
  outputOrientation: Orientation = 'up';
  onFrame?: (frame: Frame) => boolean;
  session?: Session;

  constructor(readonly options) {
    super();
    native.outputs.push(this);
  }

  setOnFrameCallback(onFrame?: FrameOutput['onFrame']) {
    if (Thread.current !== this.thread) {
      throw new Error("setOnFrameCallback(...) must be called on the FrameOutput's `thread`!");
    }
    this.onFrame = onFrame;
  }

  setOnFrameDroppedCallback() {}

  // A native object has no fields of its own, which matters to `JSON.stringify(constraints)`.
  toJSON = () => ({});
}

interface Connection {
  input: Facing;
  outputs: { output: object; mirrorMode: MirrorMode }[];
  constraints: Constraint[];
}

const subscription = { remove() {} };

class Session {
  isRunning = false;
  errorListeners = new Set<(error: Error) => void>();
  wiring?: { facing: Facing; mirrorMode: MirrorMode; output: FrameOutput; size: Omit<Picture, 'shows'> };

  async configure([connection]: Connection[]) {
    delete this.wiring?.output.session;
    this.wiring = undefined;
    if (!connection) return [];
    const frames = connection.outputs.find(({ output }) => output instanceof FrameOutput)!;
    const output = frames.output as FrameOutput;
    // AVCaptureSession+addOutputWithNoConnections.swift
    if (output.session)
      throw new Error('The given Output is already connected to a different Camera Session!');
    output.session = this;
    const size = platform().resolve(output, connection.constraints);
    this.wiring = { facing: connection.input, mirrorMode: frames.mirrorMode, output, size };
    return [{ dispose() {} }];
  }

  start = async () => void (this.isRunning = true);
  stop = async () => void (this.isRunning = false);
  dispose() {}
  addOnErrorListener = (listener) => (this.errorListeners.add(listener), subscription);
  addOnInterruptionStartedListener = () => subscription;
  addOnInterruptionEndedListener = () => subscription;

  /** What the camera sees, with the top of the phone at the top. */
  private portrait(): Picture {
    const { facing, size } = this.wiring!;
    const { device } = native.state.degrees;
    const [width, height] = device % 180 ? [size.width, size.height] : [size.height, size.width];
    return turned({ width, height, shows: (place) => place }, -seenBy(facing, device));
  }

  capture(scene: Scene, timeMs: number) {
    if (!this.isRunning || !this.wiring?.output.onFrame) return;
    const { output } = this.wiring;
    const { buffer, orientation, isMirrored } = platform().frame({
      ...this.wiring,
      portrait: this.portrait(),
    });
    const timestamp = timeMs * platform().ticksPerMs;
    const frame = new Frame(scene, buffer, orientation, isMirrored, output.options.pixelFormat, timestamp);
    output.thread.run(() => output.onFrame!(frame));
  }

  // HybridCameraPreviewOutput.swift and HybridPreviewOutput.kt: it follows the interface, and 'auto'
  // mirrors the front camera.
  preview(): Picture {
    const { facing, mirrorMode } = this.wiring!;
    const picture = turned(this.portrait(), seenBy(facing, native.state.degrees.interface));
    return mirrorMode === 'on' || (mirrorMode === 'auto' && facing === 'front') ? mirrored(picture) : picture;
  }
}

// HybridInterfaceOrientationManager.swift and .kt: a start replaces the listener, and reports at once.
function createOrientationManager(source: 'device' | 'interface') {
  const listeners = native.state.orientationListeners[source];
  const read = () => platform().orientationOf(native.state.degrees[source]);
  let report = () => {};
  const manager = {
    currentOrientation: undefined as Orientation | undefined,
    startOrientationUpdates(onChanged: (orientation: Orientation) => void) {
      listeners.delete(report);
      report = () => onChanged((manager.currentOrientation = read()));
      listeners.add(report);
      report();
    },
    stopOrientationUpdates: () => listeners.delete(report),
  };
  return manager;
}

const HYBRID_OBJECTS = {
  CameraFactory: {
    createDeviceFactory: async () => ({ cameraDevices: [], addOnCameraDevicesChangedListener() {} }),
    createCameraSession: async () => (native.state.session = new Session()),
    createFrameOutput: (options) => new FrameOutput(options),
    createPreviewOutput: () => ({}),
    createOrientationManager,
  },
  ResizerFactory: {
    async createResizer(options) {
      if (native.state.refuses === 'the resizer') throw new Error('Failed to create a Vulkan instance.');
      return new Resizer(options);
    },
  },
  WorkletQueueFactory: { wrapThreadInQueue: (thread: Thread) => thread },
  AssetLoader: {
    // In an Android release build a bare asset is a resource name, which the loader cannot open.
    loadAsset: async (url: string) => void new URL(url),
  },
  TfliteModule: {
    createModel() {
      if (native.state.refuses === 'the model') throw new Error('Failed to create TFLite model from data!');
      return (native.model ??= new TfliteModel());
    },
  },
};

export const nitroModules = {
  NitroModules: { createHybridObject: (name: string) => HYBRID_OBJECTS[name] ?? {} },
  callback: (listener: unknown) => listener,
  getHostComponent:
    () =>
    ({ resizeMode = 'cover' }) =>
      void (native.state.resizeMode = resizeMode),
};
