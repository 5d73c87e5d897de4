export * from './demand';
export * from './figures';
export * from './insights';
export * from './stones';
