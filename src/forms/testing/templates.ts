import {readdirSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import type {Template} from '../../types';

const TEMPLATE_DIRECTORY = join(
  __dirname,
  '../../../server/src/ronda/forms/templates',
);

export function loadTemplates(): Template[] {
  return readdirSync(TEMPLATE_DIRECTORY).map(fileName => ({
    key: basename(fileName, '.json'),
    definition: JSON.parse(
      readFileSync(join(TEMPLATE_DIRECTORY, fileName), 'utf8'),
    ),
  }));
}
