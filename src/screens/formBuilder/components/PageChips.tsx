import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipTabs} from '../../../components/ui';

interface Props {
  itemCount: number;
  pageSize: number;
  /** The index of the first item on the current page. */
  startIndex: number;
  onChange: (startIndex: number) => void;
}

/** Returns the index of the first item on the page that holds `itemIndex`, or on the last page. */
export function getPageStart(
  itemIndex: number,
  itemCount: number,
  pageSize: number,
): number {
  const index = Math.max(Math.min(itemIndex, itemCount - 1), 0);
  return index - (index % pageSize);
}

/** Splits a long list that cannot be virtualized, so that its cost per edit is bounded. */
export function PageChips({
  itemCount,
  pageSize,
  startIndex,
  onChange,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  if (itemCount <= pageSize) {
    return null;
  }
  const pageStarts = Array.from(
    {length: Math.ceil(itemCount / pageSize)},
    (_, page) => page * pageSize,
  );
  return (
    <ChipTabs
      label={t('formBuilder.pages')}
      options={pageStarts.map(start => ({
        value: start,
        label: `${start + 1}–${Math.min(start + pageSize, itemCount)}`,
      }))}
      value={startIndex}
      onChange={onChange}
    />
  );
}
