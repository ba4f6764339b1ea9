export * from './amateurs';
export * from './camera';
export * from './exercises';
export * from './motion';
export * from './near-misses';
export * from './skeleton';
