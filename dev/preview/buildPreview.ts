import {copyFile, mkdir} from 'node:fs/promises';
import path from 'node:path';
import {loadConfig, runBuild} from 'metro';
import staticFiles from './staticFiles.json';

const ENTRY_NAMES = ['appEntry', 'panelEntry'];

/** Writes the preview, in production mode, as a static site in `outputDirectory`. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  const config = await loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  await mkdir(outputDirectory, {recursive: true});
  for (const [urlPath, filePath] of Object.entries(staticFiles)) {
    await copyFile(
      path.join(config.projectRoot, filePath),
      path.join(outputDirectory, urlPath),
    );
  }
  for (const entryName of ENTRY_NAMES) {
    await runBuild(
      {...config, reporter: {update: () => undefined}},
      {
        entry: path.join(__dirname, `${entryName}.tsx`),
        out: path.join(outputDirectory, `${entryName}.js`),
        platform: 'web',
        dev: false,
        // Stack traces of failed tests stay readable.
        minify: false,
      },
    );
  }
}
