import assert from 'node:assert/strict';
import {getFollowUpId} from '../../../src/database/followUps/table';
import {evaluateVisit} from '../../../src/forms/evaluateVisit';
import type {VisitContent, VisitRecord} from '../../../src/types';
import type {Company} from '../company';
import {computeSha256, type Expectations} from '../Expectations';
import {
  listEditedValues,
  listFiles,
  listRevisionStates,
  type ServerState,
} from './serverState';

export function listBadAnswers(server: ServerState, visit: VisitRecord) {
  const {definition} = server.formVersions.find(
    ({id}) => id === visit.formVersionId,
  )!;
  return evaluateVisit(definition, visit.content).badAnswers;
}

function listStoredMarkers(server: ServerState, expectations: Expectations) {
  const notes = server.followUps.flatMap(followUp => followUp.notes);
  const editedValues = server.visits.flatMap(listEditedValues);
  return [
    ...server.visits.map(visit => visit.workOrder),
    ...[...server.customers, ...server.sites].map(record => record.name),
    ...notes.filter(note => note.kind === 'note').map(note => note.text),
    ...editedValues.flatMap(({key, value}) =>
      key === 'remarks' ? [value] : [],
    ),
    ...listFiles(server).map(file =>
      expectations.markersBySha256.get(file.sha256),
    ),
  ];
}

function checkExactlyOnce(server: ServerState, expectations: Expectations) {
  const storedMarkers = listStoredMarkers(server, expectations);
  assert.deepEqual(
    {
      lost: [...expectations.savedMarkers].filter(
        marker => !storedMarkers.includes(marker),
      ),
      duplicated: storedMarkers.filter(
        (marker, index) => storedMarkers.indexOf(marker) !== index,
      ),
    },
    {lost: [], duplicated: []},
  );
}

function summarizeContent({answers, photos}: VisitContent) {
  return {
    values: new Map(
      Object.entries(answers).flatMap(([key, {value}]) =>
        value ? [[key, value] as const] : [],
      ),
    ),
    photoChecksums: photos.map(photo => photo.sha256),
  };
}

/** Undoing the recorded history must lead back to what the author submitted. */
function checkHistory(visit: VisitRecord, expectations: Expectations) {
  assert.deepEqual(
    summarizeContent(listRevisionStates(visit)[0]!.content),
    summarizeContent(expectations.submittedContents.get(visit.id)!),
  );
  assert.deepEqual(
    visit.revisions.map(({revision}) => revision),
    Array.from({length: visit.revision}, (_, index) => index + 1),
  );
}

function checkFollowUps(server: ServerState, visit: VisitRecord) {
  for (const {key} of listBadAnswers(server, visit)) {
    assert(
      server.followUps.some(({id}) => id === getFollowUpId(visit.id, key)),
      `Bad answer ${key} of ${visit.workOrder} has no follow-up.`,
    );
  }
}

async function checkFiles(server: ServerState, {admin}: Company) {
  const files = listFiles(server);
  assert.deepEqual(
    [...server.visits, ...server.followUps]
      .flatMap(record => record.receivedMediaIds)
      .sort(),
    files.map(file => file.id).sort(),
  );
  for (const {id, sha256} of files) {
    const {data} = await admin.session.api.http.get(`/media/${id}`, {
      responseType: 'arraybuffer',
    });
    assert.equal(computeSha256(data), sha256);
  }
}

/** Checks that the server holds all saved work exactly once, and unchanged. */
export async function checkServer(
  server: ServerState,
  company: Company,
  expectations: Expectations,
): Promise<void> {
  checkExactlyOnce(server, expectations);
  for (const visit of server.visits) {
    checkHistory(visit, expectations);
    checkFollowUps(server, visit);
  }
  await checkFiles(server, company);
}
