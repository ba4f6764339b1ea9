export { SimulatedPicker as PickerSheet } from './simulation/SimulatedPicker';
