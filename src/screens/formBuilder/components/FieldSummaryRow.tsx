import type {ReactElement, ReactNode} from 'react';
import {ListRow, RequiredMark} from '../../../components/ui';
import type {FormField} from '../../../types';
import {FIELD_TYPE_TILES} from '../fieldTypes';

interface Props {
  field: FormField;
  title: string;
  subtitle: string;
  right?: ReactNode;
  onPress?: () => void;
}

export function FieldSummaryRow({
  field,
  title,
  ...rowProps
}: Props): ReactElement {
  return (
    <ListRow
      {...FIELD_TYPE_TILES[field.type]}
      {...rowProps}
      hasChevron={false}
      title={
        <>
          {title}
          {field.required && <RequiredMark />}
        </>
      }
    />
  );
}
