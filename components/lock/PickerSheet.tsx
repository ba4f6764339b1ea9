export { DeviceActivitySelectionSheetView as PickerSheet } from 'react-native-device-activity';
