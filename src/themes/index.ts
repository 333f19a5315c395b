export * from './colors';
export * from './metrics';
export * from './themes';
export * from './typography';
