// Runs the parts of a phone build that need no phone SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {codegenConfig, dependencies, version} from '../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'] as const;
const RELEASE_API_URL = 'https://ronda.example';
const MAX_OUTPUT_BYTES = 64 * 1024 ** 2;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Matched against each bundled module's path from the project directory. */
const FORBIDDEN_MODULE_PATTERNS = [
  /^(benchmarks|dev|e2e|scripts)\//,
  /^src\/(.+\/)?testing\//,
  /^src\/.+\.test\.tsx?$/,
  /node_modules\/(@nozbe\/)?(better-sqlite3|lokijs|pdfjs-dist|react-dom|react-native-web)\//,
];

type PhonePlatform = (typeof PLATFORMS)[number];

function resolvePath(...segments: string[]): string {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}

function runReactNative(args: string[], apiUrl = RELEASE_API_URL): string {
  const cliPath = resolvePath('node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: {...process.env, RONDA_API_URL: apiUrl},
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}

function checkAutolinking(): void {
  const linkedPackages = JSON.parse(runReactNative(['config'])).dependencies;
  const nativePackageNames = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      fs
        .readdirSync(resolvePath('node_modules', name))
        .some(fileName => fileName.endsWith('.podspec')),
  );
  for (const name of nativePackageNames) {
    for (const platform of PLATFORMS) {
      assert(
        linkedPackages[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(
    `Autolinking: ${nativePackageNames.length} libraries on both platforms`,
  );
}

function checkCodegen(outputDirectory: string): void {
  runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const fileNames = fs
    .readdirSync(outputDirectory, {recursive: true, encoding: 'utf8'})
    .map(filePath => path.basename(filePath));
  for (const specFileName of fs.readdirSync(
    resolvePath(codegenConfig.jsSrcsDir),
  )) {
    const expectedName = `${path.parse(specFileName).name}Spec.java`;
    assert(
      fileNames.includes(expectedName),
      `Codegen wrote no ${expectedName}`,
    );
  }
  console.log('Codegen: passed on both platforms');
}

/** Gradle reads the version from package.json, but Xcode keeps a copy. */
function checkIosVersion(): void {
  const project = fs.readFileSync(
    resolvePath('ios/Ronda.xcodeproj/project.pbxproj'),
    'utf8',
  );
  assert.deepEqual(
    new Set(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)),
    new Set([version]),
    `MARKETING_VERSION in the Xcode project must be ${version}, as in package.json`,
  );
}

function buildReleaseBundle(
  platform: PhonePlatform,
  bundlePath: string,
  apiUrl: string,
): void {
  runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // Gradle and Xcode also leave minification to Hermes.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    apiUrl,
  );
}

function checkHttpsRequirement(outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, 'http.bundle');
  assert.throws(
    () => buildReleaseBundle('ios', bundlePath, 'http://ronda.example'),
    /RONDA_API_URL must be an https/,
  );
  console.log('Server address: a release build refuses plain HTTP');
}

function compileBytecode(bundlePath: string): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermesc has no build for ${process.platform}`);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    resolvePath('node_modules/hermes-compiler/hermesc', hermescPath),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
  return bytecodePath;
}

function checkReleaseBundle(
  platform: PhonePlatform,
  outputDirectory: string,
): void {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  buildReleaseBundle(platform, bundlePath, RELEASE_API_URL);

  const sourceMap: {sources: string[]} = JSON.parse(
    fs.readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const modulePaths = sourceMap.sources.map(source =>
    path
      .relative(PROJECT_DIRECTORY, resolvePath(source))
      .replaceAll(path.sep, '/'),
  );
  assert(
    modulePaths.includes('src/App.tsx'),
    `The ${platform} source map does not list src/App.tsx`,
  );
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
  );
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} bundle holds development code: ${forbiddenPaths.join(', ')}`,
  );
  assert(
    fs.readFileSync(bundlePath, 'utf8').includes(RELEASE_API_URL),
    `The ${platform} bundle does not hold RONDA_API_URL`,
  );

  const sizeMegabytes = fs.statSync(compileBytecode(bundlePath)).size / 1e6;
  console.log(
    `Release bundle for ${platform}: ${sizeMegabytes.toFixed(2)} MB of bytecode from ${modulePaths.length} modules, none from dev/`,
  );
}

const temporaryDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'ronda-native-'),
);
try {
  checkIosVersion();
  checkAutolinking();
  checkCodegen(temporaryDirectory);
  checkHttpsRequirement(temporaryDirectory);
  PLATFORMS.forEach(platform =>
    checkReleaseBundle(platform, temporaryDirectory),
  );
} finally {
  fs.rmSync(temporaryDirectory, {recursive: true});
}
