import {milliseconds} from 'date-fns/milliseconds';
import type {Action, ActionContext} from './context';

/** About as many checkpoints as a visit with a photo passes on its way to the server. */
const MAX_CHECKPOINT_COUNT = 40;
const CLOCK_OFFSETS_MS = [
  0,
  milliseconds({minutes: 10}),
  milliseconds({days: 2}),
  milliseconds({years: 1}),
  -milliseconds({days: 2}),
  -milliseconds({years: 20}),
] as const;

function loseSignal({phone}: ActionContext) {
  phone.isOnline.set(false);
}

function regainSignal({phone}: ActionContext) {
  phone.isOnline.set(true);
}

function scheduleKill({phone, random}: ActionContext) {
  phone.process.remainingCheckpointCount =
    1 + random.drawInteger(MAX_CHECKPOINT_COUNT);
}

/** The disk fills up after a few more writes, which may be in the middle of an action. */
function scheduleFullDisk({phone, random}: ActionContext) {
  phone.remainingCommitCount = random.drawInteger(6);
}

async function freeUpSpace({phone}: ActionContext) {
  phone.freeDiskSpace();
  await phone.session.media.freeUpSpace();
}

function changeClock({phone, random}: ActionContext) {
  phone.clockOffsetMs = random.drawOption(CLOCK_OFFSETS_MS);
}

function expireToken({phone}: ActionContext) {
  return phone.session.api.http.post('/dev/sessions/expire');
}

export const DEVICE_FAULTS: Action[] = [
  {perform: loseSignal, weight: 5},
  {perform: regainSignal, weight: 10},
  {perform: scheduleKill, weight: 8},
  {perform: scheduleFullDisk, weight: 2},
  {perform: freeUpSpace, weight: 10},
  {perform: changeClock, weight: 3},
  {perform: expireToken, weight: 2},
];
