export { screenTime } from './simulator/in-browser';
