export { screenTime } from './double/in-browser';
