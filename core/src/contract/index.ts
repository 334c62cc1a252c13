export * from './accounts';
export * from './changes';
export * from './flights';
export * from './messaging';
export * from './office';
export * from './primitives';
export * from './roster';
export * from './socket';
