import {useNavigation} from '@react-navigation/native';
import {startEditDraft} from '../../database/drafts/writes';
import type {VisitListItem} from '../../database/visits/queries';
import {isDefinitionSupported} from '../../forms/fields';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useSession} from '../../session/hooks';

/** Returns a function that opens a submitted visit in the runner, or resumes its open edit. */
export function useEditVisit(): (item: VisitListItem) => void {
  const session = useSession();
  const navigation = useNavigation();
  return useExclusiveAction(async ({visit, definition}) => {
    if (isDefinitionSupported(definition)) {
      const draftId = await startEditDraft(session, visit.id);
      navigation.navigate('Runner', {draftId});
    } else {
      navigation.navigate('UpdateRequired');
    }
  });
}
