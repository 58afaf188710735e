import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ShareReportSheet} from '../../../components/reports/ShareReportSheet';
import {Button, useDisclosure} from '../../../components/ui';
import {useEditVisit} from '../../../components/visits/useEditVisit';
import type {VisitView} from '../visitView';

interface Props {
  view: VisitView;
  canEdit: boolean;
}

export function VisitFooter({view, canEdit}: Props): ReactElement {
  const {t} = useTranslation();
  const openEditor = useEditVisit();
  const shareSheet = useDisclosure();
  return (
    <>
      {canEdit && (
        <Button
          variant="secondary"
          icon="pencil"
          label={t('common.edit')}
          onPress={() => openEditor(view)}
        />
      )}
      <Button
        isFlexible
        icon="share"
        label={t('reports.sharePdf')}
        onPress={shareSheet.open}
      />
      <ShareReportSheet
        visitId={view.visit.id}
        isVisible={shareSheet.isVisible}
        onClose={shareSheet.close}
      />
    </>
  );
}
