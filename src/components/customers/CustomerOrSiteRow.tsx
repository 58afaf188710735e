import type {ReactElement} from 'react';
import type {CustomerRow, SiteRow} from '../../database/customers/table';
import {isUnsent, SyncStatePill} from '../sync/SyncStatePill';
import {Avatar, IconTile, ListRow} from '../ui';

export type CustomerOrSite = CustomerRow | SiteRow;

/** Returns what tells a row from another of the same name: the contact, or the address. */
function getRowDetails({record}: CustomerOrSite): string {
  return 'address' in record
    ? (record.address ?? '')
    : (record.contactName ?? record.phone ?? '');
}

interface Props {
  row: CustomerOrSite;
  /** Shown at the end of the row. */
  value?: string;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function CustomerOrSiteRow({row, ...rowProps}: Props): ReactElement {
  const {record, syncState} = row;
  return (
    <ListRow
      {...rowProps}
      left={
        'address' in record ? (
          <IconTile icon="mapPin" tone="teal" />
        ) : (
          <Avatar name={record.name} size={42} />
        )
      }
      title={record.name}
      subtitle={getRowDetails(row)}
      badge={isUnsent(syncState) && <SyncStatePill syncState={syncState} />}
    />
  );
}
