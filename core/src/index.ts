export type * from './contract';
export * from './content';
export * from './dates';
export * from './inputs';
