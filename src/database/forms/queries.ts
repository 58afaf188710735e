import {Q} from '@nozbe/watermelondb';
import {map} from 'rxjs';
import type {Observable} from 'rxjs';
import type {FormDefinition} from '../../types';
import type {LocalDatabase} from '../LocalDatabase';
import {formsTable, formVersionsTable} from './table';
import type {FormRow, FormVersionRow} from './table';

export interface PublishedForm extends FormRow {
  /** The definition of the current version. */
  definition: FormDefinition;
}

type Definitions = Map<string, FormDefinition>;

/** Versions are immutable, so each one is parsed once per database. */
const definitionCaches = new WeakMap<LocalDatabase, Definitions>();

/** Returns definitions by version id. Pass a batch as `reader` to include its rows. */
export async function fetchDefinitions(
  database: LocalDatabase,
  formVersionIds: string[],
  reader: Pick<LocalDatabase, 'fetchRowsById'> = database,
): Promise<ReadonlyMap<string, FormDefinition>> {
  const definitions: Definitions = definitionCaches.get(database) ?? new Map();
  definitionCaches.set(database, definitions);
  const missingIds = formVersionIds.filter(id => !definitions.has(id));
  const versions = await reader.fetchRowsById(formVersionsTable, missingIds);
  versions.forEach(({record}, id) => definitions.set(id, record.definition));
  return definitions;
}

export async function findDefinition(
  database: LocalDatabase,
  formVersionId: string,
): Promise<FormDefinition | null> {
  const definitions = await fetchDefinitions(database, [formVersionId]);
  return definitions.get(formVersionId) ?? null;
}

function observePublishedForms(
  database: LocalDatabase,
  clause: Q.Clause,
): Observable<PublishedForm[]> {
  return database.observeResult([formsTable, formVersionsTable], async () => {
    const forms = await database.fetchRows(formsTable, clause);
    const definitions = await fetchDefinitions(
      database,
      forms.map(({record}) => record.currentVersionId),
    );
    return forms.flatMap(form => {
      const definition = definitions.get(form.record.currentVersionId);
      return definition ? [{...form, definition}] : [];
    });
  });
}

/** Includes archived forms. Titles depend on the language, so the caller sorts. */
export function observeForms(
  database: LocalDatabase,
  companyId: string,
): Observable<PublishedForm[]> {
  return observePublishedForms(database, Q.where('companyId', companyId));
}

export function observeForm(
  database: LocalDatabase,
  formId: string,
): Observable<PublishedForm | null> {
  return observePublishedForms(database, Q.where('id', formId)).pipe(
    map(([form]) => form ?? null),
  );
}

/** Emits the versions of a form, newest first. */
export function observeFormVersions(
  database: LocalDatabase,
  formId: string,
): Observable<FormVersionRow[]> {
  return database.observeRows(
    formVersionsTable,
    Q.where('formId', formId),
    Q.sortBy('version', Q.desc),
  );
}
