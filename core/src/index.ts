export type * from './contract';
export * from './alerts';
export * from './content';
export * from './dates';
export * from './inputs';
