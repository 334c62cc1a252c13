export * from './groups';
export * from './palette';
export * from './textPlatform';
export * from './tokens';
export * from './tones';
export * from './typography';
