export * from './frames';
export * from './history';
export * from './types';
