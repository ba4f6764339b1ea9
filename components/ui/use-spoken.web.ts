/** A browser announces the roles `alert` and `status` by itself. */
export function useSpoken(): void {}
