import {v5 as createNameUuid, v4 as createUuid} from 'uuid';
import {buildAnswerKey} from '../forms/answerKeys';
import {createEmptyContent} from '../forms/content';
import type {
  Account,
  AnswerValue,
  ChangePage,
  CompanyRecord,
  CustomerRecord,
  FollowUpRecord,
  FormDefinition,
  FormRecord,
  FormVersionRecord,
  MemberRecord,
  MembershipSummary,
  Permission,
  Role,
  SiteRecord,
  VisitContent,
  VisitRecord,
} from '../types';

export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const COMPANY_ID = '22222222-2222-4222-8222-222222222222';
export const MEMBERSHIP_ID = '33333333-3333-4333-8333-333333333333';

const EPOCH = '44444444-4444-4444-8444-444444444444';
const CREATED_AT = '2026-03-02T15:00:00.000Z';
const USER_NAME = 'Ana Ruiz';
const USER_EMAIL = 'ana@example.com';
const COMPANY_NAME = 'Acme Flooring';

const VIEWER_PERMISSIONS: Permission[] = ['viewDashboard', 'viewAllVisits'];
const MANAGER_PERMISSIONS: Permission[] = [
  ...VIEWER_PERMISSIONS,
  'editAnyVisit',
  'viewFollowUps',
  'manageFollowUps',
  'editCustomers',
  'mergeCustomers',
  'sendReports',
  'exportVisits',
];
const ROLE_PERMISSIONS: Record<Role, Permission[]> = {
  field: ['logVisits', 'viewFollowUps', 'editCustomers'],
  viewer: VIEWER_PERMISSIONS,
  manager: MANAGER_PERMISSIONS,
  admin: [
    ...MANAGER_PERMISSIONS,
    'manageForms',
    'manageMembers',
    'manageCompany',
  ],
};

export function buildMembership(
  overrides: Partial<MembershipSummary> = {},
): MembershipSummary {
  const {role = 'field', hasFieldRole = false, status = 'active'} = overrides;
  const permissions = new Set([
    ...ROLE_PERMISSIONS[role],
    ...(hasFieldRole ? ROLE_PERMISSIONS.field : []),
  ]);
  return {
    id: overrides.companyId ? createUuid() : MEMBERSHIP_ID,
    companyId: COMPANY_ID,
    companyName: COMPANY_NAME,
    role,
    hasFieldRole,
    status,
    permissions: status === 'active' ? [...permissions] : [],
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    user: {
      id: USER_ID,
      email: USER_EMAIL,
      displayName: USER_NAME,
      language: 'en',
      isEmailVerified: true,
    },
    memberships: [buildMembership()],
    entitlement: {
      plan: 'yearly',
      activeUntil: '2099-01-01T00:00:00.000Z',
      isTrialAvailable: false,
      pendingOrderPlan: null,
    },
    serverTime: new Date().toISOString(),
    epoch: EPOCH,
    hiddenInvitationCount: 0,
    templatesVersion: '1',
    ...overrides,
  };
}

export function buildCompany(
  overrides: Partial<CompanyRecord> = {},
): CompanyRecord {
  return {
    id: COMPANY_ID,
    name: COMPANY_NAME,
    phone: null,
    logoMediaId: null,
    defaultLanguage: 'en',
    timeZone: 'America/Chicago',
    crewSeesAllVisits: false,
    joinCode: 'ABCD2345',
    followUpEmails: [],
    ...overrides,
  };
}

/** Builds the signed-in user's own record, unless `overrides` has another `userId`. */
export function buildMember(
  overrides: Partial<MemberRecord> = {},
): MemberRecord {
  const {userId = USER_ID} = overrides;
  return {
    id: userId === USER_ID ? MEMBERSHIP_ID : createUuid(),
    userId,
    displayName: USER_NAME,
    email: USER_EMAIL,
    role: 'field',
    hasFieldRole: false,
    status: 'active',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** One step with `guardrails` (pass/fail, bad on `fail`) and `remarks` (text). */
export function buildDefinition(
  overrides: Partial<FormDefinition> = {},
): FormDefinition {
  return {
    titleEn: 'Safety walk',
    titleEs: 'Recorrido de seguridad',
    icon: 'hardHat',
    tone: 'amber',
    customerRequirement: 'optional',
    allowPassRemaining: true,
    steps: [
      {
        id: 'site',
        labelEn: 'Site',
        labelEs: 'Obra',
        fields: [
          {
            id: 'guardrails',
            type: 'passFail',
            labelEn: 'Guardrails',
            labelEs: 'Barandales',
            badWhen: {op: 'equals', value: 'fail'},
          },
          {
            id: 'remarks',
            type: 'text',
            labelEn: 'Remarks',
            labelEs: 'Comentarios',
          },
        ],
      },
    ],
    ...overrides,
  };
}

/** `records` is the form and its version in the shape of a pulled page. */
export function buildPublishedForm(definition = buildDefinition()) {
  const formVersion: FormVersionRecord = {
    id: createUuid(),
    formId: createUuid(),
    version: 1,
    definition,
    publishedAt: CREATED_AT,
    publishedBy: USER_ID,
  };
  const form: FormRecord = {
    id: formVersion.formId,
    templateKey: null,
    currentVersion: 1,
    currentVersionId: formVersion.id,
    isArchived: false,
  };
  return {
    form,
    formVersion,
    records: {forms: [form], formVersions: [formVersion]},
  };
}

/** Builds content from answer values by answer key. */
export function buildContent(
  values: Record<string, AnswerValue> = {},
): VisitContent {
  const answers = Object.entries(values).map(([key, value]) => [key, {value}]);
  return {...createEmptyContent(), answers: Object.fromEntries(answers)};
}

export function buildVisit(
  formVersion: FormVersionRecord,
  overrides: Partial<VisitRecord> = {},
): VisitRecord {
  const {userId = USER_ID, submittedAt = CREATED_AT} = overrides;
  return {
    id: createUuid(),
    formId: formVersion.formId,
    formVersionId: formVersion.id,
    userId,
    customerId: null,
    siteId: null,
    workOrder: null,
    startedAt: submittedAt,
    submittedAt,
    receivedAt: submittedAt,
    lat: null,
    lng: null,
    gpsAccuracyM: null,
    revision: 1,
    badResultCount: 0,
    flags: [],
    voidReason: null,
    content: buildContent(),
    receivedMediaIds: [],
    revisions: [
      {
        revision: 1,
        editedBy: userId,
        editedAt: submittedAt,
        receivedAt: submittedAt,
        clockOffsetSeconds: 0,
        entries: [],
      },
    ],
    reportDeliveries: [],
    ...overrides,
  };
}

export function buildCustomer(
  overrides: Partial<CustomerRecord> = {},
): CustomerRecord {
  return {
    id: createUuid(),
    name: 'Pisos Peña',
    contactName: null,
    phone: null,
    email: null,
    revision: 1,
    mergedIntoId: null,
    ...overrides,
  };
}

export function buildSite(
  customer: CustomerRecord,
  overrides: Partial<SiteRecord> = {},
): SiteRecord {
  return {
    id: createUuid(),
    customerId: customer.id,
    name: 'Lot 14',
    address: null,
    lat: null,
    lng: null,
    revision: 1,
    mergedIntoId: null,
    ...overrides,
  };
}

export function buildFollowUp(
  visit: VisitRecord,
  overrides: Partial<FollowUpRecord> = {},
): FollowUpRecord {
  const {fieldId = 'guardrails', instanceId = null} = overrides;
  return {
    id: createNameUuid(buildAnswerKey(fieldId, instanceId), visit.id),
    visitId: visit.id,
    fieldId,
    instanceId,
    state: 'open',
    assigneeId: null,
    dueDate: null,
    revision: 1,
    createdAt: visit.submittedAt,
    closedAt: null,
    notes: [],
    receivedMediaIds: [],
    ...overrides,
  };
}

export function buildChangePage(
  overrides: Partial<ChangePage> = {},
): ChangePage {
  return {
    cursor: 'cursor',
    hasMore: false,
    isReset: false,
    isBackfilling: false,
    changeCounter: 0,
    company: null,
    members: [],
    forms: [],
    formVersions: [],
    customers: [],
    sites: [],
    visits: [],
    followUps: [],
    removals: [],
    openFollowUpCount: null,
    ...overrides,
  };
}
