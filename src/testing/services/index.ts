export * from './createTestServices';
export type {TestDisk} from './testFiles';
