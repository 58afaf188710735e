// Stands in for @dr.pogodin/react-native-fs on real files. Where the platforms
// differ, it behaves as the stricter one.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createNativeError} from './nativeErrors';

const deviceDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ronda-files-'));

export const CachesDirectoryPath = path.join(deviceDirectory, 'cache');
export const DocumentDirectoryPath = path.join(deviceDirectory, 'documents');

export const copyFile = jest.fn();
export const downloadFile = jest.fn();
export const getFSInfo = jest.fn();

export const exists = async (target: string) => fs.existsSync(target);
export const mkdir = (target: string) =>
  fs.promises.mkdir(target, {recursive: true});
export const stat = (target: string) => fs.promises.stat(target);
export const unlink = (target: string) =>
  fs.promises.rm(target, {recursive: true});

export const moveFile = async (source: string, destination: string) => {
  if (fs.existsSync(destination)) {
    throw createNativeError('NSCocoaErrorDomain:516');
  }
  fs.renameSync(source, destination);
};

export const read = async (target: string, length: number) => {
  const content = fs.readFileSync(target);
  if (content.length === 0) {
    throw createNativeError('RNFS');
  }
  return content.toString('latin1', 0, length);
};

export const readDir = async (directory: string) =>
  fs
    .readdirSync(directory)
    .map(name =>
      Object.assign(fs.statSync(path.join(directory, name)), {name}),
    );

export function writeTestFile(target: string, content: string | Uint8Array) {
  fs.mkdirSync(path.dirname(target), {recursive: true});
  fs.writeFileSync(target, content);
}

beforeEach(() => {
  fs.mkdirSync(CachesDirectoryPath, {recursive: true});
  copyFile.mockImplementation(fs.promises.copyFile);
  getFSInfo.mockResolvedValue({freeSpace: 1024 ** 3});
});

afterEach(() => fs.rmSync(deviceDirectory, {recursive: true}));
