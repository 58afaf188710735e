export * from './createTestServices';
