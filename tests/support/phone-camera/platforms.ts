import { mirrored, turned, wrapDegrees, type Picture } from './picture';

/**
 * What VisionCamera 5.2.3's native code does on each platform, faults included. Each part names the file
 * that it was read from. Angles of the phone are clockwise, as seen by someone who faces its screen.
 */

export type Orientation = 'up' | 'right' | 'down' | 'left';
export type Facing = 'front' | 'back';
export type MirrorMode = 'auto' | 'on' | 'off';
type Size = { width: number; height: number };

export interface FrameOutput {
  options: { targetResolution: Size; pixelFormat: string; enablePhysicalBufferRotation: boolean };
  outputOrientation: Orientation;
}

export interface Capture {
  /** What the camera sees, with the top of the phone at the top. */
  portrait: Picture;
  facing: Facing;
  mirrorMode: MirrorMode;
  output: FrameOutput;
}

export interface Constraint {
  fps?: number;
  resolutionBias?: Partial<FrameOutput>;
}

export interface NativePlatform {
  /** The name given to an angle, by the device's and by the interface's orientation manager alike. */
  orientationOf(degrees: number): Orientation;
  /** The landscape size that the camera captures at, or an error for what cannot be configured. */
  resolve(output: FrameOutput, constraints: Constraint[]): Size;
  frame(capture: Capture): { buffer: Picture; orientation: Orientation; isMirrored: boolean };
  ticksPerMs: number;
  /** What the resizer throws when the GPU fails a frame. */
  frameError: string;
}

/** A front camera faces the other way, so it sees each turn of the phone reversed. */
export const seenBy = (facing: Facing, degrees: number) => (facing === 'front' ? -degrees : degrees);

const nameOf = (names: Orientation[], degrees: number) => names[wrapDegrees(degrees) / 90];

// CameraOrientation+degrees.swift, and both of the resizer's HybridResizer files.
const CLOCKWISE: Orientation[] = ['up', 'right', 'down', 'left'];
export const degreesOf = (orientation: Orientation) => CLOCKWISE.indexOf(orientation) * 90;

const pixelDistance = (size: Size, target: Size) =>
  Math.abs(Math.log((size.width * size.height) / (target.width * target.height)));

const IPHONE_SCREEN = { width: 2556, height: 1179 };
/** An iPhone's 4:3 formats. One of another shape costs the frame output 33 more, and never wins. */
const IPHONE_FORMATS = [480, 640, 1024, 1440, 1920, 2592, 3264, 4032].map((width) => ({
  width,
  height: width * 0.75,
}));

const ios: NativePlatform = {
  // CMAccelerometerData+deviceOrientation.swift and UI+CameraOrientation.swift.
  orientationOf: (degrees) => nameOf(CLOCKWISE, degrees),

  // ConstraintResolver.swift and CMVideoDimensions+penalty.swift. Autofocus comes last, with a weight of 1.
  resolve(_output, constraints) {
    const penaltyOf = (format: Size, { resolutionBias }: Constraint) => {
      if (!resolutionBias) return 0;
      if (resolutionBias.options) return pixelDistance(format, resolutionBias.options.targetResolution);
      const upscale = Math.max(IPHONE_SCREEN.width / format.width, IPHONE_SCREEN.height / format.height, 1);
      return Math.log(upscale ** 2);
    };
    const total = (format: Size) =>
      constraints.reduce((sum, each, at) => sum + penaltyOf(format, each) * (constraints.length + 1 - at), 0);
    return IPHONE_FORMATS.reduce((best, format) => (total(format) < total(best) ? format : best));
  },

  // HybridCameraFrameOutput.swift and FrameDelegate.swift. An untouched connection is landscape-right for
  // the back camera and landscape-left for the front one (Apple's QA1744), and is not mirrored.
  frame({ portrait, facing, mirrorMode, output }) {
    const isPhysical = output.options.enablePhysicalBufferRotation;
    const connection = isPhysical ? output.outputOrientation : facing === 'back' ? 'left' : 'right';
    const isBufferMirrored = isPhysical && mirrorMode === 'on';
    const buffer = turned(portrait, seenBy(facing, degreesOf(connection)));
    return {
      buffer: isBufferMirrored ? mirrored(buffer) : buffer,
      orientation: nameOf(CLOCKWISE, degreesOf(connection) - degreesOf(output.outputOrientation)),
      isMirrored: mirrorMode === 'on' && !isBufferMirrored,
    };
  },

  // HybridFrame.swift
  ticksPerMs: 1e-3,

  // MetalResizerPipeline.swift
  frameError: 'Metal resize pipeline failed (status 5)',
};

// CameraOrientation+degrees.kt's `fromDegrees`, which runs against the `degrees` beside it.
const fromDegrees = (degrees: number) => nameOf(['up', 'left', 'down', 'right'], degrees);

/** How far clockwise a sensor's picture must turn to be upright on an upright phone. */
const SENSOR_DEGREES = { back: 90, front: 270 };

const android: NativePlatform = {
  // HybridDeviceOrientationManager.kt. A display's rotation is counted the other way, and
  // CameraOrientation+surfaceRotation.kt names it the other way, which comes to the same.
  orientationOf: fromDegrees,

  // HybridFrameOutput.kt: the frame output has a stream of its own, at the size nearest its target.
  resolve({ options }) {
    if (options.pixelFormat === 'native' && options.enablePhysicalBufferRotation) {
      throw new Error('Cannot enable physical buffer rotation when `enableGpuBuffers` is set to true!');
    }
    const [height, width] = Object.values(options.targetResolution).sort((a, b) => a - b);
    return { width, height };
  },

  // HybridFrameOutput.kt and ImageProxy+orientation.kt, over CameraX's documented `rotationDegrees`.
  frame({ portrait, facing, mirrorMode, output }) {
    const sensor = turned(portrait, -SENSOR_DEGREES[facing]);
    const surfaceDegrees = degreesOf(output.outputOrientation);
    const rotationDegrees = SENSOR_DEGREES[facing] - seenBy(facing, surfaceDegrees);
    const isPhysical = output.options.enablePhysicalBufferRotation;
    return {
      buffer: isPhysical ? turned(sensor, rotationDegrees) : sensor,
      orientation: fromDegrees(isPhysical ? 0 : rotationDegrees),
      isMirrored: mirrorMode === 'on',
    };
  },

  // HybridFrame.kt
  ticksPerMs: 1e6,

  frameError: 'Failed to allocate Vulkan memory. (VkResult -13)',
};

export const PLATFORMS = { ios, android };
