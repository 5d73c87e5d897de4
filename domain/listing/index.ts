export * from './lifecycle';
export * from './schema';
export * from './types';
