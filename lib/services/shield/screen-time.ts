import * as DeviceActivity from 'react-native-device-activity';

import type { ScreenTime } from './library';

export const screenTime: ScreenTime = DeviceActivity;
