export * from './groups';
export * from './palette';
export * from './textPlatform';
export * from './tints';
export * from './tokens';
export * from './typography';
