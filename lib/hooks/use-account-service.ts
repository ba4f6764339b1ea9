export function useAccountService(): void {}
