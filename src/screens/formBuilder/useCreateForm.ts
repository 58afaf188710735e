import {StackActions, useNavigation} from '@react-navigation/native';
import {
  createFormDraft,
  type NewFormDraft,
} from '../../database/formDrafts/writes';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useCurrentCompanyId, useSession} from '../../session/hooks';

/** Returns a function that saves a new draft and opens it above the forms list. */
export function useCreateForm(): (draft: NewFormDraft) => void {
  const session = useSession();
  const companyId = useCurrentCompanyId();
  const navigation = useNavigation();
  return useExclusiveAction(async (draft: NewFormDraft) => {
    const formId = await createFormDraft(session, companyId, draft);
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Forms');
    navigation.navigate('FormEditor', {formId});
  });
}
