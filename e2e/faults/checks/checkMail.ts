import assert from 'node:assert/strict';
import type {Delivery} from '../server/MailSink';
import {listBadAnswers} from './checkServer';
import {listRevisionStates, type ServerState} from './serverState';

export interface ExpectedMail {
  followUpEmail: string;
  badResultMailCount: number;
}

/** Counts the revisions that changed something and left an unvoided visit with a bad result. */
export function countBadResultRevisions(server: ServerState): number {
  return server.visits.flatMap(visit =>
    listRevisionStates(visit).filter(
      (state, index) =>
        state.voidReason === null &&
        listBadAnswers(server, state).length > 0 &&
        (index === 0 ||
          visit.revisions[index]!.entries.some(entry => entry.isApplied)),
    ),
  ).length;
}

/** Checks one company's mail, whose addresses share a domain. The outbox must be empty. */
export function checkMail(
  deliveries: Delivery[],
  {followUpEmail, badResultMailCount}: ExpectedMail,
): void {
  const domain = followUpEmail.slice(followUpEmail.indexOf('@'));
  const ownDeliveries = deliveries.filter(({recipient}) =>
    recipient.endsWith(domain),
  );
  const messageIds = new Set(ownDeliveries.map(({messageId}) => messageId));
  assert.deepEqual(
    {
      repeatedMailCount: ownDeliveries.length - messageIds.size,
      badResultMailCount: ownDeliveries.filter(
        ({recipient}) => recipient === followUpEmail,
      ).length,
    },
    {repeatedMailCount: 0, badResultMailCount},
  );
}

/** Keeps one delivery of each Message-ID, as a mailbox does. */
export function removeRepeatedDeliveries(deliveries: Delivery[]): Delivery[] {
  return [
    ...new Map(
      deliveries.map(delivery => [delivery.messageId, delivery]),
    ).values(),
  ];
}
