import {StackActions, useNavigation} from '@react-navigation/native';
import {firstValueFrom} from 'rxjs';
import {startVisitDraft} from '../../database/drafts/writes';
import {observeForm} from '../../database/forms/queries';
import {observeLastVisitCopy} from '../../database/visits/suggestions';
import {isDefinitionSupported} from '../../forms/fields';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import type {RootRoutes} from '../../navigation/routes';
import {useSession} from '../../session/hooks';
import type {Session} from '../../session/Session';
import {getVisitAccess} from '../../session/visitAccess';
import {listCompanyIds} from '../../sync/AccountStore';
import type {VisitRequest} from './routes';

type Destination = {
  [Name in keyof RootRoutes]: [Name, RootRoutes[Name]];
}[keyof RootRoutes];

/** Returns the first screen that `request` still needs. When that is the runner, it creates the draft. */
async function resolveDestination(
  session: Session,
  request: VisitRequest,
): Promise<Destination> {
  const {database, userId} = session;
  const {companyId, formId, draftValues} = request;
  const account = session.account.value;
  const access = getVisitAccess(account, companyId, session.clock.now());
  const hasSeveralCompanies = listCompanyIds(account, 'active').length > 1;
  if (
    access === 'noFieldRole' ||
    (hasSeveralCompanies && !request.isCompanyConfirmed)
  ) {
    return ['ChooseCompany', {request}];
  }

  const form = formId && (await firstValueFrom(observeForm(database, formId)));
  if (!form) {
    return ['ChooseForm', {request}];
  }
  if (!isDefinitionSupported(form.definition)) {
    return ['UpdateRequired', undefined];
  }
  if (access === 'subscriptionRequired') {
    return ['Subscription', {visitRequest: request}];
  }

  const needsSetup =
    form.definition.customerRequirement !== 'none' ||
    (await firstValueFrom(
      observeLastVisitCopy(database, {companyId, userId, formId}),
    )) !== null;
  if (needsSetup && !draftValues) {
    return ['VisitSetup', {request: {...request, formId}}];
  }
  const formVersionId = form.record.currentVersionId;
  const draftId = await startVisitDraft(session, {
    ...draftValues,
    formVersionId,
  });
  return ['Runner', {draftId}];
}

/**
 * Returns a function that opens the next screen on the way to the runner. Those
 * screens pass `replace`, so that closing the runner returns to where the user began.
 */
export function useStartVisit(
  stackAction: 'push' | 'replace' = 'push',
): (request: VisitRequest) => void {
  const session = useSession();
  const navigation = useNavigation();

  return useExclusiveAction(async request => {
    // A second tap during the transition would create a second draft.
    if (navigation.isFocused()) {
      const [name, params] = await resolveDestination(session, request);
      navigation.dispatch(StackActions[stackAction](name, params));
    }
  });
}
