export { fillInput, INPUT_BYTES, INPUT_SIDE_PX, WHOLE_FRAME, type Crop } from './crop';
export { decodeOutput } from './decode';
export { FRAME_SIDE_PX, letterbox, type LetterboxedFrame } from './frame';
export { JOINT, JOINT_COUNT } from './joints';
