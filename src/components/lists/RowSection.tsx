import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup, SectionHeader} from '../ui';

interface Props {
  title: string;
  /** The rows past this count stay behind "Show all". */
  collapsedCount?: number;
  children: ReactElement[] | undefined;
}

/** A titled card of rows. Without rows it renders nothing. */
export function RowSection({
  title,
  collapsedCount = Infinity,
  children: rows,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!rows?.length) {
    return null;
  }

  const toggleAction = {
    label: isExpanded
      ? t('lists.showFewer')
      : t('lists.showAll', {total: rows.length}),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader
        title={title}
        action={rows.length > collapsedCount ? toggleAction : undefined}
      />
      <RowGroup role="group" aria-label={title}>
        {isExpanded ? rows : rows.slice(0, collapsedCount)}
      </RowGroup>
    </>
  );
}
