import {Q} from '@nozbe/watermelondb';
import {map} from 'rxjs';
import type {Observable} from 'rxjs';
import type {MemberRecord, MembershipStatus} from '../../types';
import type {LocalDatabase} from '../LocalDatabase';
import {membersTable} from './table';
import type {MemberRow} from './table';

/** Emits the members of every status, by name. */
export function observeMembers(
  database: LocalDatabase,
  companyId: string,
): Observable<MemberRow[]> {
  return database.observeRows(
    membersTable,
    Q.where('companyId', companyId),
    Q.sortBy('searchText'),
  );
}

/** Emits display names by user id, those of removed members included. */
export function observeMemberNames(
  database: LocalDatabase,
  companyId: string,
): Observable<Map<string, string>> {
  return observeMembers(database, companyId).pipe(
    map(
      members =>
        new Map(
          members.flatMap(({record}) =>
            record.userId ? [[record.userId, record.displayName]] : [],
          ),
        ),
    ),
  );
}

export function observeMembersByStatus(
  database: LocalDatabase,
  companyId: string,
  status: MembershipStatus,
): Observable<MemberRow[]> {
  return database.observeRows(
    membersTable,
    Q.where('companyId', companyId),
    Q.where('status', status),
    Q.sortBy('searchText'),
  );
}

export function canLogVisits({
  status,
  role,
  hasFieldRole,
}: MemberRecord): boolean {
  return status === 'active' && (role === 'field' || hasFieldRole);
}
