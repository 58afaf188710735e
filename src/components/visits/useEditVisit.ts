import {useNavigation} from '@react-navigation/native';
import type {DraftValues} from '../../database/drafts/table';
import {startEditDraft, updateDraft} from '../../database/drafts/writes';
import type {VisitListItem} from '../../database/visits/queries';
import {isDefinitionSupported} from '../../forms/fields';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useSession} from '../../session/hooks';

type Position = Pick<DraftValues, 'stepId' | 'instanceId'>;

const REVIEW_POSITION: Position = {stepId: null, instanceId: null};

/**
 * Returns a function that opens a submitted visit in the runner, or resumes its open edit.
 * With a `position` it opens that page instead of Review.
 */
export function useEditVisit(): (
  item: VisitListItem,
  position?: Position,
) => void {
  const session = useSession();
  const navigation = useNavigation();
  return useExclusiveAction(
    async ({visit, definition}, position = REVIEW_POSITION) => {
      if (isDefinitionSupported(definition)) {
        const draftId = await startEditDraft(session, visit.id);
        await updateDraft(session, draftId, () => position);
        navigation.navigate('Runner', {draftId});
      } else {
        navigation.navigate('UpdateRequired');
      }
    },
  );
}
