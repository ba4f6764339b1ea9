export function useLockService(): void {}
