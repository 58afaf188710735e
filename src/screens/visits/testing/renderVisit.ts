import {screen, within} from '@testing-library/react-native';
import {buildForm, ROOM_REPEAT} from '../../../forms/testing/buildForm';
import {buildMember, buildVisit} from '../../../testing/records';
import {renderApp} from '../../../testing/renderApp';
import {createSessionWithForm} from '../../../testing/visits';
import type {
  RevisionEntry,
  VisitChange,
  VisitRecord,
  VisitRevisionRecord,
} from '../../../types';
import type {VisitTab} from '../routes';

export const MANAGER_ID = '55555555-5555-4555-8555-555555555555';

export const ROOMS_FORM = buildForm([
  {id: 'Rooms', repeat: ROOM_REPEAT, fields: [{id: 'Outlets', type: 'number'}]},
  {
    id: 'Summary',
    fields: [
      {
        id: 'AllOutlets',
        type: 'calculated',
        calculation: {
          operator: 'repeatSum',
          operands: ['Outlets'],
          stepId: 'Rooms',
        },
      },
    ],
  },
]);

type Options = NonNullable<Parameters<typeof createSessionWithForm>[0]> & {
  /** The revisions after the submission. By default the manager made each, just now. */
  edits?: Partial<VisitRevisionRecord>[];
  tab?: VisitTab;
};

export function buildEntry(
  before: VisitChange,
  value: VisitChange['value'],
  overrides: Partial<RevisionEntry> = {},
): RevisionEntry {
  const after = {...before, value} as VisitChange;
  return {
    before,
    after,
    isApplied: true,
    conflictingUserId: null,
    ...overrides,
  };
}

/** Opens a session that has pulled one visit. */
export async function createSessionWithVisit(
  values: Partial<VisitRecord> = {},
  {edits = [], ...options}: Options = {},
) {
  const phone = await createSessionWithForm(options);
  const visit = buildVisit(phone.formVersion, {
    revision: edits.length + 1,
    ...values,
  });
  const now = new Date().toISOString();
  visit.revisions.push(
    ...edits.map((edit, index) => ({
      revision: index + 2,
      editedBy: MANAGER_ID,
      editedAt: now,
      receivedAt: now,
      clockOffsetSeconds: 0,
      entries: [],
      ...edit,
    })),
  );
  await phone.receiveChanges({
    members: [
      buildMember({
        userId: MANAGER_ID,
        displayName: 'Dana Kim',
        role: 'manager',
      }),
    ],
    visits: [visit],
  });
  return {...phone, visit};
}

export async function renderVisit(
  values?: Partial<VisitRecord>,
  options?: Options,
) {
  const phone = await createSessionWithVisit(values, options);
  await renderApp(phone, 'VisitDetail', {
    visitId: phone.visit.id,
    tab: options?.tab,
  });
  await screen.findByRole('tab', {name: /History|Historial/});
  return phone;
}

export async function findGroup(label: string) {
  return within(await screen.findByLabelText(label));
}
