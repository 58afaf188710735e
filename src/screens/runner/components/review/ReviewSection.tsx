import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, RowGroup, SectionHeader} from '../../../../components/ui';

const COLLAPSED_ROW_COUNT = 6;

interface Props {
  title: string;
  rows: ReactElement[];
}

/** A titled list that shows its first rows until it is expanded, and nothing when empty. */
export function ReviewSection({title, rows}: Props): ReactElement | null {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) {
    return null;
  }
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup role="group" aria-label={title}>
        {visibleRows}
        {visibleRows.length < rows.length && (
          <Button
            variant="text"
            label={t('runner.review.showAll', {count: rows.length})}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
