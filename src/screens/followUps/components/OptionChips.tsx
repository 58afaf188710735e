import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../../components/ui';
import {
  type FollowUpFilter,
  type FollowUpListItem,
  observeFollowUps,
} from '../../../database/followUps/queries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useLanguage} from '../../../i18n';
import type {Language} from '../../../types';
import {describeFollowUp} from '../describeFollowUp';
import type {Selection} from '../useSelection';

/** Grouping reads the visit of every match, so a longer list gets no chips. */
export const MAX_GROUPED_COUNT = 200;

interface Props {
  filter: FollowUpFilter;
  selection: Selection;
}

/** Returns each option label with the ids of its follow-ups, most frequent first. */
function groupIdsByOption(
  items: FollowUpListItem[],
  language: Language,
): [string, string[]][] {
  const idsByLabel = new Map<string, string[]>();
  for (const {followUp, source} of items) {
    const description =
      source && describeFollowUp(followUp.record, source, language);
    for (const label of new Set(description?.optionLabels)) {
      idsByLabel.set(label, [...(idsByLabel.get(label) ?? []), followUp.id]);
    }
  }
  return [...idsByLabel].sort(
    ([, left], [, right]) => right.length - left.length,
  );
}

/** Each chip selects the follow-ups that share an answer, such as the trade "Paint". */
export function OptionChips({filter, selection}: Props): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const items = useLiveQuery(observeFollowUps, filter, MAX_GROUPED_COUNT);
  const groups = useMemo(
    () => groupIdsByOption(items ?? [], language),
    [items, language],
  );
  const {selectedIds, toggleGroup} = selection;

  return groups.length > 0 ? (
    <ChipRow label={t('followUps.selectByAnswer')}>
      {groups.map(([label, ids]) => {
        const isSelected = ids.every(id => selectedIds.includes(id));
        return (
          <Chip
            key={label}
            role="checkbox"
            icon={isSelected ? 'squareCheck' : 'square'}
            label={`${label} (${ids.length})`}
            isSelected={isSelected}
            onPress={() => toggleGroup(ids)}
          />
        );
      })}
    </ChipRow>
  ) : null;
}
