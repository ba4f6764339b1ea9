export { INPUT_SIDE_PX } from './crop';
export { FRAME_BYTES, FRAME_SIDE_PX, letterbox, type LetterboxedFrame } from './frame';
export { JOINT, JOINT_COUNT } from './joints';
export { createTracker, type ModelInputs, type Tracker } from './tracker';
