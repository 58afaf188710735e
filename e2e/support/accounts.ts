// Arranges accounts, companies and forms through the real API.
import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import axios from 'axios';
import {getRonda} from '../../src/api/generated/ronda';
import type {
  FormDefinition,
  Language,
  Operation,
  Role,
  SessionResponse,
} from '../../src/types';
import {getStack} from './stack';

export const PASSWORD = 'correct horse battery';

export interface User {
  id: string;
  email: string;
  displayName: string;
  language: Language;
  deviceId: string;
  client: ReturnType<typeof getRonda>;
}

export interface Company {
  id: string;
  name: string;
  joinCode: string;
  admin: User;
}

function createClient(token?: string) {
  const headers = token ? {Authorization: `Bearer ${token}`} : {};
  return getRonda(
    axios.create({baseURL: getStack().apiUrl, headers, adapter: 'fetch'}),
  );
}

function buildUser({account, token}: SessionResponse): User {
  return {...account.user, deviceId: randomUUID(), client: createClient(token)};
}

export function createUniqueEmail(): string {
  return `user${randomUUID().slice(0, 8)}@example.com`;
}

export async function createUser(
  displayName: string,
  language: Language = 'en',
): Promise<User> {
  const email = createUniqueEmail();
  const {data} = await createClient().signUp({
    email,
    password: PASSWORD,
    displayName,
    language,
  });
  return buildUser(data);
}

/** Returns an API client for an account that was seeded or created through the screens. */
export async function signInUser(
  email: string,
  password = PASSWORD,
): Promise<User> {
  const {data} = await createClient().signIn({email, password});
  return buildUser(data);
}

type Payload<Type> = Extract<Operation, {type: Type}>['payload'];

/** Pushes one operation for each of `payloads` as `user`, and expects the server to apply all. */
export async function applyOperations<Type extends Operation['type']>(
  user: User,
  company: Company,
  type: Type,
  payloads: Payload<Type>[],
): Promise<void> {
  const operations = payloads.map(payload => ({
    id: randomUUID(),
    companyId: company.id,
    schemaVersion: 1,
    type,
    payload,
  })) as Operation[];
  const {data} = await user.client.pushOperations({
    deviceId: user.deviceId,
    sentAt: new Date().toISOString(),
    operations,
  });
  expect(data.results).toMatchObject(
    operations.map(() => ({outcome: 'applied', error: null})),
  );
}

export function applyOperation<Type extends Operation['type']>(
  user: User,
  company: Company,
  type: Type,
  payload: Payload<Type>,
): Promise<void> {
  return applyOperations(user, company, type, [payload]);
}

export async function createCompany(
  name = 'Sample Builders',
  creator?: User,
): Promise<Company> {
  const admin = creator ?? (await createUser('Morgan Hale'));
  const id = randomUUID();
  await admin.client.createCompany({
    id,
    name,
    defaultLanguage: 'en',
    timeZone: 'America/Chicago',
  });
  const {data: page} = await admin.client.pullChanges(id);
  return {id, name, joinCode: page.company!.joinCode!, admin};
}

export async function addMember(
  company: Company,
  user: User,
  role: Role,
): Promise<void> {
  const {data: account} = await user.client.requestToJoin({
    joinCode: company.joinCode,
  });
  const membership = account.memberships.find(
    ({companyId}) => companyId === company.id,
  )!;
  await applyOperation(company.admin, company, 'member.approve', {
    membershipId: membership.id,
    role,
    hasFieldRole: false,
  });
}

/** Creates a field member of `company` with a running trial. */
export async function createFieldUser(
  company: Company,
  language: Language = 'en',
): Promise<User> {
  const user = await createUser('Ana Ruiz', language);
  await addMember(company, user, 'field');
  await user.client.startTrial();
  return user;
}

export interface PublishedForm {
  formId: string;
  formVersionId: string;
  definition: FormDefinition;
}

export async function publishForm(
  company: Company,
  definition: FormDefinition,
  templateKey: string | null = null,
): Promise<PublishedForm> {
  const form = {formId: randomUUID(), formVersionId: randomUUID(), definition};
  await applyOperation(company.admin, company, 'form.publish', {
    ...form,
    baseVersion: 0,
    templateKey,
  });
  return form;
}

export async function publishTemplate(
  company: Company,
  templateKey: string,
): Promise<PublishedForm> {
  const {data} = await company.admin.client.listTemplates();
  const template = data.templates.find(({key}) => key === templateKey)!;
  return publishForm(company, template.definition, templateKey);
}
