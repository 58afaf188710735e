import {useState} from 'react';
import type {FollowUpFilter} from '../../database/followUps/queries';
import {useToday} from '../../hooks/useToday';
import {useCurrentCompanyId, useSession} from '../../session/hooks';
import type {FollowUpState} from '../../types';
import type {FollowUpScope} from './routes';

export interface FollowUpFilterValues {
  /** Undefined matches every state but `closed`. */
  state?: FollowUpState | 'all';
  isMine?: boolean;
  isOverdue?: boolean;
  siteId?: string;
  formId?: string;
}

export interface FollowUpFilters {
  values: FollowUpFilterValues;
  /** `values` as a query within the scope. */
  filter: FollowUpFilter;
  /** False when the scope is one visit or site. */
  isCompanyWide: boolean;
  isFiltered: boolean;
  changeValues: (changes: FollowUpFilterValues) => void;
  clearValues: () => void;
}

export function useFollowUpFilters(scope: FollowUpScope): FollowUpFilters {
  const {userId} = useSession();
  const currentCompanyId = useCurrentCompanyId();
  const {companyId = currentCompanyId, visitId} = scope;
  const today = useToday();
  const clearedValues: FollowUpFilterValues = visitId ? {state: 'all'} : {};
  const [values, setValues] = useState<FollowUpFilterValues>({
    ...clearedValues,
    isMine: scope.isMine,
  });
  const {isMine, isOverdue, siteId, formId} = values;
  const state = values.state === 'all' ? undefined : values.state;

  return {
    values,
    filter: {
      companyId,
      visitId,
      siteId: scope.siteId ?? siteId,
      formId,
      state,
      isClosed: values.state === undefined || isOverdue ? false : undefined,
      assigneeId: isMine ? userId : undefined,
      dueBefore: isOverdue ? today : undefined,
    },
    isCompanyWide: !visitId && !scope.siteId,
    // Closing the last of one's own follow-ups is no failed search.
    isFiltered: [
      state,
      isMine && !scope.isMine,
      isOverdue,
      siteId,
      formId,
    ].some(Boolean),
    changeValues: changes => setValues({...values, ...changes}),
    clearValues: () => setValues(clearedValues),
  };
}
