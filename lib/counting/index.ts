export { createCounter, type RefusalListener } from './counter';
export { CUE_MS, cueLevel, EXHALE_MS, INHALE_MS } from './cue';
