import {v4 as createUuid} from 'uuid';
import type {ReportSendPayload} from '../../types';
import {queueOperations} from '../syncOps/queueOperations';
import {visitsTable} from '../visits/table';
import type {WriteContext} from '../writeContext';

/** Resolves with the id of the new entry in the visit's `reportDeliveries`. */
export async function sendReport(
  context: WriteContext,
  request: Omit<ReportSendPayload, 'deliveryId'>,
): Promise<string> {
  const payload = {...request, deliveryId: createUuid()};
  await queueOperations(context, async () => {
    const {companyId} = await context.database.requireRow(
      visitsTable,
      request.visitId,
    );
    return [{type: 'report.send', companyId, payload}];
  });
  return payload.deliveryId;
}
