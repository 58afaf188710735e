export type * from './billing';
export type * from './documents';
export * from './errors';
export type * from './files';
export * from './location';
export type * from './security';
export * from './ServicesContext';
export type * from './system';
export type * from './types';
