import type * as DeviceActivity from 'react-native-device-activity';

/** The part of react-native-device-activity that the app uses, and that the simulator must match. */
export type ScreenTime = Pick<
  typeof DeviceActivity,
  | 'isAvailable'
  | 'requestAuthorization'
  | 'getAuthorizationStatus'
  | 'pollAuthorizationStatus'
  | 'onAuthorizationStatusChange'
  | 'setFamilyActivitySelectionId'
  | 'getFamilyActivitySelectionId'
  | 'blockSelection'
  | 'resetBlocks'
  | 'isShieldActive'
  | 'updateShield'
  | 'configureActions'
  | 'startMonitoring'
  | 'stopMonitoring'
  | 'getActivities'
  | 'getEvents'
  | 'onDeviceActivityMonitorEvent'
  | 'userDefaultsGet'
  | 'userDefaultsSet'
  | 'userDefaultsClear'
>;

export const AUTHORIZATION = { undetermined: 0, denied: 1, approved: 2 } as const;

/** Apple's cap on each of apps, categories and websites. Past it the shield silently blocks nothing. */
export const SELECTION_LIMIT = 50;
