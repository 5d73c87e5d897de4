export * from './comparison';
export * from './lifecycle';
export * from './merging';
export * from './reportCheck';
export * from './schema';
export * from './stock';
export * from './types';
