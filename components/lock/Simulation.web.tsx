export { SimulatedPrompt } from './simulation/SimulatedPrompt';
export { SimulationPanel } from './simulation/SimulationPanel';
