export * from './attributes';
export * from './carats';
export * from './countries';
export * from './grades';
export * from './localities';
export * from './species';
