export function useDeviceServices(): void {}
