import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {type IconName, ListRow, RowGroup} from '../../../components/ui';
import type {DefinitionChange} from '../../../forms/editing/changes';
import {joinLabels, getLabel} from '../../../forms/labels';
import type {Tone} from '../../../types';
import {useWording} from '../descriptions';

const KIND_TILES: Record<
  DefinitionChange['kind'],
  {icon: IconName; tone: Tone}
> = {
  added: {icon: 'plus', tone: 'green'},
  removed: {icon: 'trash', tone: 'red'},
  changed: {icon: 'pencil', tone: 'blue'},
  moved: {icon: 'arrowRight', tone: 'gray'},
};

const NAMED_KEYS = [
  'type',
  'required',
  'options',
  'badWhen',
  'visibleWhen',
  'calculation',
  'repeat',
  'officeOnly',
] as const;

function describeKey(t: TFunction, key: string): string {
  if (key.endsWith('En')) {
    return t('formBuilder.changes.aspects.english');
  }
  const aspect = key.endsWith('Es')
    ? 'spanish'
    : (NAMED_KEYS.find(name => name === key) ?? 'other');
  return t(`formBuilder.changes.aspects.${aspect}`);
}

export function getChangeKey({
  kind,
  subject,
  element,
}: DefinitionChange): string {
  return `${kind} ${subject} ${element.id}`;
}

interface Props {
  change: DefinitionChange;
}

export function ChangeRow({
  change: {kind, subject, element, keys},
}: Props): ReactElement {
  const {t, language} = useWording();
  const subjectName = t(`formBuilder.changes.subjects.${subject}`);
  const aspects = new Set(keys.map(key => describeKey(t, key)));
  return (
    <RowGroup>
      <ListRow
        {...KIND_TILES[kind]}
        title={getLabel(element, language) || subjectName}
        subtitle={joinLabels(
          subjectName,
          t(`formBuilder.changes.kinds.${kind}`),
          [...aspects].join(', '),
        )}
      />
    </RowGroup>
  );
}
