// Runs Metro and the Hermes compiler with the options of the Gradle and Xcode release builds.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const PLATFORMS = ['ios', 'android'] as const;
export const RELEASE_API_URL = 'https://ronda.example';
const MAX_OUTPUT_BYTES = 64 * 1024 ** 2;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** `-output-source-map` moves the debug information out of the bytecode. */
const HERMESC_FLAGS = ['-emit-binary', '-O', '-output-source-map', '-w'];

interface ReleaseBuild {
  bundlePath: string;
  sourceMapPath: string;
  bytecodeMegabytes: number;
}

export type PhonePlatform = (typeof PLATFORMS)[number];

export function resolvePath(...segments: string[]): string {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}

export function runReactNative(
  args: string[],
  apiUrl = RELEASE_API_URL,
): string {
  const cliPath = resolvePath('node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: {...process.env, RONDA_API_URL: apiUrl},
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}

function compileBytecode(bundlePath: string): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermesc has no build for ${process.platform}`);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    resolvePath('node_modules/hermes-compiler/hermesc', hermescPath),
    [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath],
  );
  return bytecodePath;
}

export function buildRelease(
  platform: PhonePlatform,
  outputDirectory: string,
  apiUrl = RELEASE_API_URL,
): ReleaseBuild {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    apiUrl,
  );
  const bytecodeMegabytes = fs.statSync(compileBytecode(bundlePath)).size / 1e6;
  return {bundlePath, sourceMapPath, bytecodeMegabytes};
}
