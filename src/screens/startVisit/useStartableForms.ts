import {useMemo} from 'react';
import {observeForms, type PublishedForm} from '../../database/forms/queries';
import {getFormTitle} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useLanguage} from '../../i18n';

/** Returns the company's forms that are not archived, by title, or undefined while they load. */
export function useStartableForms(
  companyId: string,
): PublishedForm[] | undefined {
  const language = useLanguage();
  const forms = useLiveQuery(observeForms, companyId);

  return useMemo(
    () =>
      forms
        ?.filter(form => !form.record.isArchived)
        .sort((left, right) =>
          getFormTitle(left.definition, language).localeCompare(
            getFormTitle(right.definition, language),
          ),
        ),
    [forms, language],
  );
}
