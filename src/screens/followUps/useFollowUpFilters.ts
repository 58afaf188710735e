import {useState} from 'react';
import type {FollowUpFilter} from '../../database/followUps/queries';
import {useToday} from '../../hooks/useToday';
import {useCurrentCompanyId, useSession} from '../../session/hooks';
import type {FollowUpState} from '../../types';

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
  /** `values` as a query on the current company. */
  filter: FollowUpFilter;
  isFiltered: boolean;
  changeValues: (changes: FollowUpFilterValues) => void;
  clearValues: () => void;
}

export function useFollowUpFilters(
  visitId: string | undefined,
): FollowUpFilters {
  const {userId} = useSession();
  const companyId = useCurrentCompanyId();
  const today = useToday();
  const initialValues: FollowUpFilterValues = visitId ? {state: 'all'} : {};
  const [values, setValues] = useState(initialValues);
  const {isMine, isOverdue, siteId, formId} = values;
  const state = values.state === 'all' ? undefined : values.state;

  return {
    values,
    filter: {
      companyId,
      visitId,
      siteId,
      formId,
      state,
      isClosed: values.state === undefined || isOverdue ? false : undefined,
      assigneeId: isMine ? userId : undefined,
      dueBefore: isOverdue ? today : undefined,
    },
    isFiltered: [state, isMine, isOverdue, siteId, formId].some(Boolean),
    changeValues: changes => setValues({...values, ...changes}),
    clearValues: () => setValues(initialValues),
  };
}
