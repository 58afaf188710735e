import {applyVisitChanges} from '../../../src/database/visits/changes';
import type {
  Attachment,
  ChangePage,
  FollowUpRecord,
  Photo,
  VisitRecord,
} from '../../../src/types';
import type {Company} from '../company';

const LIST_KEYS = [
  'members',
  'forms',
  'formVersions',
  'customers',
  'sites',
  'visits',
  'followUps',
] as const;

/** Every record of one company. */
export type ServerState = Pick<
  ChangePage,
  'company' | (typeof LIST_KEYS)[number]
>;

/** Reads the company from the start as its admin, without any phone's database. */
export async function fetchServerState({
  id,
  admin,
}: Company): Promise<ServerState> {
  const {client} = admin.session.api;
  const {data: state} = await client.pullChanges(id);
  let page = state;
  while (page.hasMore) {
    page = (await client.pullChanges(id, {cursor: page.cursor})).data;
    for (const key of LIST_KEYS) {
      (state[key] as unknown[]).push(...page[key]);
    }
  }
  return state;
}

/** Undoes the history of `visit`, and returns its state after each revision, oldest first. */
export function listRevisionStates(visit: VisitRecord): VisitRecord[] {
  const states = [visit];
  for (const {entries} of visit.revisions.slice(1).reverse()) {
    const previousValues = entries
      .filter(entry => entry.isApplied)
      .map(entry => entry.before);
    states.unshift(applyVisitChanges(states[0]!, previousValues));
  }
  return states;
}

/** Lists each value that an edit sent, whether it won or lost. */
export function listEditedValues(visit: VisitRecord) {
  return visit.revisions.flatMap(({entries}) =>
    entries.map(entry => entry.after),
  );
}

/** Lists a file each time that the submission or an edit added it. */
function listVisitFiles(visit: VisitRecord): (Photo | Attachment)[] {
  const {photos, attachments} = listRevisionStates(visit)[0]!.content;
  const addedFiles = listEditedValues(visit).flatMap(({kind, value}) =>
    (kind === 'photo' || kind === 'attachment') && value ? [value] : [],
  );
  return [...photos, ...attachments, ...addedFiles];
}

function listNotePhotos(followUp: FollowUpRecord): Photo[] {
  return followUp.notes.flatMap(note => note.photos);
}

export function listFiles({visits, followUps}: ServerState) {
  return [
    ...visits.flatMap(listVisitFiles),
    ...followUps.flatMap(listNotePhotos),
  ];
}
