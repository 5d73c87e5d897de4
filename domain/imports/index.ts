export * from './answers';
export * from './choices';
export * from './fields';
export * from './types';
