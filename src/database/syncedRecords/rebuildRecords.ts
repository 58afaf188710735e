import type {Batch} from '../Batch';
import {companyEntity} from '../companies/entity';
import {customerEntity, siteEntity} from '../customers/entity';
import {followUpEntity} from '../followUps/entity';
import {formEntity} from '../forms/entity';
import {memberEntity} from '../members/entity';
import {updateNextSteps} from '../nextSteps/updateNextSteps';
import {visitEntity} from '../visits/entity';
import {rebuildEntity} from './rebuildEntity';
import type {AnyEntity} from './rebuildEntity';
import type {RecordUpdate} from './types';

/** Follow-ups come after visits, whose columns they copy. */
const ENTITIES: AnyEntity[] = [
  companyEntity,
  memberEntity,
  formEntity,
  customerEntity,
  siteEntity,
  visitEntity,
  followUpEntity,
];

export async function rebuildRecords(
  batch: Batch,
  update: RecordUpdate,
): Promise<void> {
  for (const entity of ENTITIES) {
    await rebuildEntity(batch, entity, update);
  }
  await updateNextSteps(batch, update.pulled);
}
