import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {listShots} from '../../components/photos/photoScope';
import type {Shot} from '../../components/photos/photoScope';
import {useCaptures} from '../../components/photos/useCaptures';
import {usePhotos, useScopeDraft} from '../../components/photos/usePhotos';
import {useErrorToast} from '../../components/ui';
import {observeSite} from '../../database/customers/queries';
import {updateDraft} from '../../database/drafts/writes';
import type {PhotoTarget} from '../../database/media/tables';
import {appendBlankInstance, canAddInstance} from '../../forms/instances';
import {getFormTitle, getItemLabel, getLabel} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useLanguage} from '../../i18n';
import {useSession} from '../../session/hooks';
import {
  MAX_NOTE_PHOTO_COUNT,
  MAX_VISIT_PHOTO_COUNT,
} from '../../sync/media/limits';
import {findNextItemField} from './walkAndShoot';

export interface CameraTarget {
  target: PhotoTarget;
  title: string;
  subtitle?: string;
  shots: Shot[];
  /** Counts `shots` and those of the items passed since the camera opened. */
  totalCount: number;
  /** How many more photos the visit or note can hold. */
  remainingCount: number;
  /** Adds the current item to the draft if this is its first shot. */
  prepareTarget(): void;
  /** Present in a repeating step. */
  startNextItem?: () => void;
}

/** Tracks where the next shot goes, which "Next item" moves on. */
export function useCameraTarget(initialTarget: PhotoTarget): CameraTarget {
  const {t} = useTranslation();
  const language = useLanguage();
  const session = useSession();
  const showError = useErrorToast();
  const [{target, passedCount}, setProgress] = useState({
    target: initialTarget,
    passedCount: 0,
  });
  const draft = useScopeDraft(target);
  const site = useLiveQuery(observeSite, draft?.siteId ?? null);
  const shots = listShots(usePhotos(target) ?? [], useCaptures(target));
  const draftCaptures = useCaptures(draft ? {draftId: draft.id} : target);
  const totalCount = passedCount + shots.length;

  const answer = 'fieldId' in target ? target : null;
  const step = draft?.definition.steps.find(({fields}) =>
    fields.some(({id}) => id === answer?.fieldId),
  );
  const field = step?.fields.find(({id}) => id === answer?.fieldId);
  if (!answer || !draft || !step || !field) {
    return {
      target,
      shots,
      totalCount,
      title: answer ? '' : t('camera.noteTitle'),
      remainingCount: MAX_NOTE_PHOTO_COUNT - shots.length,
      prepareTarget: () => {},
    };
  }

  const {content} = draft;
  const {instanceId} = answer;
  const common = {
    target,
    shots,
    totalCount,
    remainingCount:
      MAX_VISIT_PHOTO_COUNT - content.photos.length - draftCaptures.length,
  };
  const fieldLabel = getLabel(field, language);
  if (!step.repeat || instanceId === null) {
    const subtitle =
      site?.record.name ?? getFormTitle(draft.definition, language);
    return {...common, title: fieldLabel, subtitle, prepareTarget: () => {}};
  }

  // An item is added with its first shot, so that closing the camera leaves no empty one.
  const instance = content.instances.find(({id}) => id === instanceId);
  const number =
    instance?.number ?? (content.lastInstanceNumbers[step.id] ?? 0) + 1;
  const nextField = canAddInstance(content)
    ? findNextItemField(step, field)
    : undefined;
  return {
    ...common,
    title: `${getItemLabel(step.repeat, language)} ${number}`,
    subtitle: fieldLabel,
    prepareTarget() {
      if (!instance) {
        // Values carry over when the item is described, since the walk passes through many rooms.
        updateDraft(session, draft.id, latest =>
          latest.content.instances.some(({id}) => id === instanceId)
            ? {}
            : {
                content: appendBlankInstance(
                  latest.content,
                  step.id,
                  instanceId,
                ),
              },
        ).catch(showError);
      }
    },
    startNextItem:
      nextField &&
      (() =>
        setProgress({
          target: {...answer, fieldId: nextField.id, instanceId: createUuid()},
          passedCount: totalCount,
        })),
  };
}
