import testLogins from '../../../dev/testLogins.json';
import {getLabel} from '../../../src/forms/labels';
import type {FormField, Language, Role} from '../../../src/types';
import {
  applyOperation,
  type Company,
  createCompany,
  createUser,
  type PublishedForm,
  signInUser,
  type User,
} from '../../support/accounts';

export const LONG_NAMES = {
  company: 'Hernández & Montgomery Commercial Flooring Contractors',
  person: 'María Guadalupe Hernández de la Fuente',
  customer: 'Lakeside Property Management of Central Texas',
  email: 'maintenance.requests@example.com',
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

export async function setMemberRole(company: Company, user: User, role: Role) {
  const {data} = await company.admin.client.pullChanges(company.id);
  await applyOperation(company.admin, company, 'member.setRole', {
    membershipId: data.members.find(({userId}) => userId === user.id)!.id,
    role,
    hasFieldRole: false,
  });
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

/** A PDF whose encryption dictionary matches no password. */
export function buildEncryptedPdf() {
  const hash = `<${'00'.repeat(32)}>`;
  const lines = [
    '%PDF-1.4',
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    '2 0 obj <</Type /Pages /Kids [] /Count 0>> endobj',
    `3 0 obj <</Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash}>> endobj`,
    'trailer <</Root 1 0 R /Encrypt 3 0 R /ID [<00> <00>]>>',
  ];
  return {
    name: 'Site plans.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(lines.join('\n')),
  };
}
