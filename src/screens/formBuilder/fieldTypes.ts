import type {IconName} from '../../components/ui';
import type {FieldType} from '../../forms/editing/elements';
import type {Tone} from '../../types';

/** In the order in which the types are offered. */
export const FIELD_TYPE_TILES: Record<FieldType, {icon: IconName; tone: Tone}> =
  {
    passFail: {icon: 'circleCheck', tone: 'green'},
    yesNo: {icon: 'toggleRight', tone: 'blue'},
    choice: {icon: 'circleDot', tone: 'teal'},
    multipleChoice: {icon: 'squareCheck', tone: 'teal'},
    text: {icon: 'type', tone: 'gray'},
    note: {icon: 'fileText', tone: 'gray'},
    number: {icon: 'hash', tone: 'violet'},
    measure: {icon: 'ruler', tone: 'violet'},
    photos: {icon: 'camera', tone: 'pink'},
    date: {icon: 'calendar', tone: 'amber'},
    time: {icon: 'clock', tone: 'amber'},
    attachment: {icon: 'paperclip', tone: 'pink'},
    calculated: {icon: 'calculator', tone: 'violet'},
  };

export const FIELD_TYPES = Object.keys(FIELD_TYPE_TILES) as FieldType[];
