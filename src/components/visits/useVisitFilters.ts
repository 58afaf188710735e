import {useState} from 'react';
import type {VisitFilter} from '../../database/visits/filter';
import {useCurrentCompanyId} from '../../session/hooks';
import type {DateRange} from '../ui';
import {useSubmittedRange} from './useSubmittedRange';

interface VisitFilterValues {
  userId?: string;
  formId?: string;
  dateRange: DateRange | null;
}

export interface VisitFilters {
  values: VisitFilterValues;
  /** `values` as a query on the current company. */
  filter: VisitFilter;
  isFiltered: boolean;
  changeValues: (changes: Partial<VisitFilterValues>) => void;
  clearValues: () => void;
}

const EMPTY_VALUES: VisitFilterValues = {dateRange: null};

/** Holds the state of `VisitFilterChips`. */
export function useVisitFilters(): VisitFilters {
  const companyId = useCurrentCompanyId();
  const [values, setValues] = useState(EMPTY_VALUES);
  const {userId, formId, dateRange} = values;
  const submittedRange = useSubmittedRange(dateRange);

  return {
    values,
    filter: {companyId, userId, formId, ...submittedRange},
    isFiltered: Object.values(values).some(Boolean),
    changeValues: changes => setValues({...values, ...changes}),
    clearValues: () => setValues(EMPTY_VALUES),
  };
}
