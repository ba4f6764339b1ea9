/** A phone has the real thing. The browser's twin of this file draws these. */
export const SimulationPanel = () => null;
export const SimulatedPrompt = () => null;
