import {firstValueFrom} from 'rxjs';
import {observeForm, observeForms} from '../../database/forms/queries';
import type {LocalDatabase} from '../../database/LocalDatabase';
import type {VisitRequest} from './routes';

/**
 * Returns `request` for `companyId`. Forms and customers belong to one company, so another
 * company keeps only the choice of form, and only if exactly one of its forms has that title.
 */
export async function transferRequest(
  database: LocalDatabase,
  request: VisitRequest,
  companyId: string,
): Promise<VisitRequest> {
  if (companyId === request.companyId) {
    return request;
  }
  const chosenForm =
    request.formId &&
    (await firstValueFrom(observeForm(database, request.formId)));
  if (!chosenForm) {
    return {companyId};
  }

  const {titleEn, titleEs} = chosenForm.definition;
  const forms = await firstValueFrom(observeForms(database, companyId));
  const matches = forms.filter(
    ({record, definition}) =>
      !record.isArchived &&
      definition.titleEn === titleEn &&
      definition.titleEs === titleEs,
  );
  return {companyId, formId: matches.length === 1 ? matches[0]?.id : undefined};
}
