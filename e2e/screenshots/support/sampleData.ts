import testLogins from '../../../dev/testLogins.json';
import {getLabel} from '../../../src/forms/labels';
import type {FormField, Language} from '../../../src/types';
import {
  createCompany,
  createUser,
  type PublishedForm,
  signInUser,
} from '../../support/accounts';

export const LONG_NAMES = {
  company: 'Hernández & Montgomery Commercial Flooring Contractors',
  person: 'María Guadalupe Hernández de la Fuente',
  customer: 'Lakeside Property Management of Central Texas',
  site: 'Shoreline Apartments, Building C, third floor east',
};

/** Returns the seeded login `email`, after switching its account to `language`. */
export async function prepareSampleLogin(email: string, language: Language) {
  const login = testLogins.find(candidate => candidate.email === email)!;
  const user = await signInUser(email, login.password);
  await user.client.updateProfile({language});
  return login;
}

/** Creates an empty company in which every name is long. */
export async function createLongNamedCompany(language: Language) {
  return createCompany(
    LONG_NAMES.company,
    await createUser(LONG_NAMES.person, language),
  );
}

export function findField(
  {definition}: PublishedForm,
  fieldId: string,
): FormField {
  return definition.steps
    .flatMap(step => step.fields)
    .find(({id}) => id === fieldId)!;
}

export function getStepLabel(
  {definition}: PublishedForm,
  stepId: string,
  language: Language,
): string {
  return getLabel(
    definition.steps.find(({id}) => id === stepId)!,
    language,
  );
}

export function buildCsvFile(lines: string[]) {
  return {
    name: 'List 2027.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
}
