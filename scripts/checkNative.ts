// Runs the parts of a phone build that need no phone SDK.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {codegenConfig, dependencies, version} from '../package.json';
import {
  buildRelease,
  type PhonePlatform,
  PLATFORMS,
  PROJECT_DIRECTORY,
  RELEASE_API_URL,
  resolvePath,
  runReactNative,
} from './releaseBuild';

/** Matched against each bundled module's path from the project directory. */
const FORBIDDEN_MODULE_PATTERNS = [
  /^(benchmarks|dev|e2e|scripts)\//,
  /^src\/(.+\/)?testing\//,
  /^src\/.+\.test\.tsx?$/,
  /node_modules\/(@nozbe\/)?(better-sqlite3|lokijs|pdfjs-dist|react-dom|react-native-web)\//,
];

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

function checkHttpsRequirement(outputDirectory: string): void {
  assert.throws(
    () => buildRelease('ios', outputDirectory, 'http://ronda.example'),
    /RONDA_API_URL must be an https/,
  );
  console.log('Server address: a release build refuses plain HTTP');
}

function checkReleaseBundle(
  platform: PhonePlatform,
  outputDirectory: string,
): void {
  const {bundlePath, sourceMapPath, bytecodeMegabytes} = buildRelease(
    platform,
    outputDirectory,
  );

  const sourceMap: {sources: string[]} = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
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

  console.log(
    `Release bundle for ${platform}: ${bytecodeMegabytes.toFixed(2)} MB of bytecode from ${modulePaths.length} modules, none from dev/`,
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
