/** The real module patches its native classes as it is imported, and jest-expo has none. */
export const setAudioModeAsync = jest.fn(async () => {});
export const createAudioPlayer = jest.fn(() => ({ seekTo: jest.fn(async () => {}), play: jest.fn() }));
