import {useState} from 'react';
import {observeCompany} from '../../database/companies/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useLanguage} from '../../i18n';
import type {ReportOptions} from '../../sync/reports/fetchReports';

export interface ReportOptionsState {
  values: ReportOptions;
  changeValues: (changes: Partial<ReportOptions>) => void;
}

/** A report starts in the company's default language, with notes. */
export function useReportOptions(companyId: string): ReportOptionsState {
  const company = useLiveQuery(observeCompany, companyId);
  const userLanguage = useLanguage();
  const [choices, setChoices] = useState<Partial<ReportOptions>>({});
  return {
    values: {
      language: company?.record.defaultLanguage ?? userLanguage,
      includesNotes: true,
      ...choices,
    },
    changeValues: changes =>
      setChoices(previousChoices => ({...previousChoices, ...changes})),
  };
}
