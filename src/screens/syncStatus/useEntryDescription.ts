import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/ui';
import type {UploadProgress} from '../../database/media/queries';
import {
  type EntityName,
  getTarget,
} from '../../database/syncOps/operationLinks';
import type {SyncEntry} from '../../database/syncOverview/queries';
import {
  observeSyncSubject,
  type SyncSubject,
} from '../../database/syncOverview/subjects';
import {getFormTitle, joinLabels} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useFormatters, useLanguage} from '../../i18n';
import type {Operation, Tone} from '../../types';

const ENTITY_ICONS: Record<EntityName, IconName> = {
  company: 'building',
  customer: 'users',
  followUp: 'flag',
  form: 'clipboardList',
  member: 'userPlus',
  site: 'mapPin',
  visit: 'clipboardList',
};

interface EntryDescription {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

/** Covers the operations whose record does not exist until the server accepts them. */
function getPayloadSubject(
  operation: Operation | undefined,
): SyncSubject | undefined {
  switch (operation?.type) {
    case 'form.publish':
      return {definition: operation.payload.definition};
    case 'member.invite':
      return {name: operation.payload.email};
    default:
      return undefined;
  }
}

export function describeUpload(t: TFunction, upload: UploadProgress): string {
  return upload.sentPhotoCount < upload.photoCount
    ? t('syncStatus.photoProgress', {
        sentCount: upload.sentPhotoCount,
        count: upload.photoCount,
      })
    : t('syncStatus.filesLeft', {count: upload.remainingFileCount});
}

export function useEntryDescription({
  recordId,
  isVisit,
  syncOp,
  upload,
}: Pick<SyncEntry, 'recordId'> & Partial<SyncEntry>): EntryDescription {
  const {t} = useTranslation();
  const language = useLanguage();
  const {formatDateTime} = useFormatters();
  const storedSubject = useLiveQuery(observeSyncSubject, recordId);
  const {definition, name, submittedAt} =
    getPayloadSubject(syncOp?.operation) ?? storedSubject ?? {};

  const sentLabel = isVisit && upload ? t('syncStatus.answersSent') : null;
  const kindLabel = syncOp
    ? t(`syncStatus.operations.${syncOp.type}`)
    : sentLabel;
  const createdAt = syncOp?.createdAt ?? submittedAt;
  const timeLabel = createdAt ? formatDateTime(createdAt) : null;
  const progressLabel = upload ? describeUpload(t, upload) : timeLabel;
  const isRefused = syncOp?.status === 'failed';
  const entityIcon = syncOp
    ? ENTITY_ICONS[getTarget(syncOp.operation).entity]
    : 'cloudUpload';

  const recordTitle = joinLabels(
    definition && getFormTitle(definition, language),
    name,
  );
  // A record is gone from the phone once its user has left the company.
  const fallbackTitle = storedSubject ? t('syncStatus.unnamedRecord') : '';

  return {
    title: recordTitle || fallbackTitle,
    subtitle: joinLabels(
      kindLabel,
      isRefused ? t('common.notSent') : progressLabel,
    ),
    icon: definition?.icon ?? entityIcon,
    tone: definition?.tone ?? 'blue',
  };
}
