import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuButton, type MenuItem, useDisclosure} from '../../../components/ui';
import {observeFollowUpCount} from '../../../database/followUps/queries';
import {getFormTitle} from '../../../forms/labels';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useLanguage} from '../../../i18n';
import {usePermission} from '../../../session/hooks';
import type {VisitActions} from '../useVisitActions';
import type {VisitView} from '../visitView';
import {VoidSheet} from './VoidSheet';

interface Props {
  view: VisitView;
  actions: VisitActions;
  /** Runs as the file picker opens. */
  onAttach: () => void;
}

export function VisitMenu({view, actions, onAttach}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const {visit, definition, customer} = view;
  const canSendReports = usePermission('sendReports', visit.companyId);
  const followUpScope = {companyId: visit.companyId, visitId: visit.id};
  const followUpCount = useLiveQuery(observeFollowUpCount, followUpScope);
  const voidSheet = useDisclosure();

  const candidates: (MenuItem | false)[] = [
    canSendReports &&
      !visit.isVoid && {
        icon: 'send',
        label: t('reports.sendToCustomer'),
        onPress: () => navigation.navigate('SendReport', {visitId: visit.id}),
      },
    actions.canEdit && {
      icon: 'paperclip',
      label: t('attachments.attach'),
      isDisabled: actions.isAttaching,
      onPress: () => {
        onAttach();
        actions.attachPdf();
      },
    },
    Boolean(followUpCount) && {
      icon: 'flag',
      label: t('visits.actions.openFollowUps'),
      onPress: () => navigation.navigate('FollowUpList', followUpScope),
    },
    customer !== null && {
      icon: 'users',
      label: t('visits.actions.openCustomer'),
      description: customer.record.name,
      onPress: () =>
        navigation.navigate('CustomerDetail', {customerId: customer.id}),
    },
    actions.canVoid &&
      !visit.isVoid && {
        icon: 'ban',
        label: t('visits.void.action'),
        description: t('visits.void.actionHint'),
        isDestructive: true,
        onPress: voidSheet.open,
      },
  ];
  const items = candidates.filter(item => item !== false);

  return (
    <>
      <MenuButton title={getFormTitle(definition, language)} items={items} />
      <VoidSheet
        isVisible={voidSheet.isVisible}
        onClose={voidSheet.close}
        voidVisit={actions.voidVisit}
      />
    </>
  );
}
