import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {FormScreen} from '../../components/form/FormScreen';
import {EMAIL_INPUT, NEXT_KEY} from '../../components/form/inputProps';
import {MissingRecordScreen} from '../../components/lists/MissingRecordScreen';
import {countMissingPhotos} from '../../components/reports/missingPhotos';
import {useReportOptions} from '../../components/reports/useReportOptions';
import {
  Card,
  FormTextField,
  RowGroup,
  showToast,
  SwitchRow,
} from '../../components/ui';
import {sendReport} from '../../database/reports/writes';
import {observeVisit, type VisitListItem} from '../../database/visits/queries';
import {MAX_ANSWER_TEXT_LENGTH} from '../../forms/content';
import {getFormTitle, joinLabels} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {type TranslationKey, useLanguage} from '../../i18n';
import type {RootScreenProps} from '../../navigation/routes';
import {selectIsOnline} from '../../redux/connectivity/slice';
import {useAppSelector} from '../../redux/hooks';
import {useAccount, useSession} from '../../session/hooks';
import {emailRule} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';
import {ReportCard} from './components/ReportCard';

const schema = object({
  recipientEmail: emailRule,
  message: string()
    .trim()
    .defined()
    .max(MAX_ANSWER_TEXT_LENGTH, 'validation.tooLong' satisfies TranslationKey),
});

function SendReportForm({item}: {item: VisitListItem}): ReactElement {
  const {visit, definition, customer} = item;
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const session = useSession();
  const {email} = useAccount().user;
  const isOnline = useAppSelector(selectIsOnline);
  const options = useReportOptions(visit.companyId);
  const [waitsForPhotos, setWaitsForPhotos] = useState(true);
  const missingCount = countMissingPhotos(item);
  // A second tap while the screen slides away must not send a second mail.
  const deliveryId = useRef<string>(undefined);

  function getConfirmation(): string {
    if (!isOnline) {
      return t('reports.send.queued');
    }
    return waitsForPhotos && missingCount > 0
      ? t('reports.send.waiting')
      : t('reports.send.sending');
  }

  const form = useSubmitForm({
    schema,
    defaultValues: {recipientEmail: customer?.record.email ?? '', message: ''},
    onSubmit: async values => {
      deliveryId.current ??= await sendReport(session, {
        visitId: visit.id,
        ...values,
        ...options.values,
        waitsForPhotos,
      });
    },
    onSuccess: () => {
      showToast({message: getConfirmation()});
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('reports.sendToCustomer')}
      subtitle={joinLabels(
        getFormTitle(definition, language),
        customer?.record.name,
      )}
      form={form}
      submitLabel={t('reports.send.action')}>
      <Card gap="lg">
        <FormTextField
          {...EMAIL_INPUT}
          {...NEXT_KEY}
          control={form.control}
          name="recipientEmail"
          label={t('reports.send.recipient')}
          onSubmitEditing={() => form.setFocus('message')}
        />
        <FormTextField
          control={form.control}
          name="message"
          label={t('reports.send.message')}
          placeholder={t('reports.send.messagePlaceholder')}
          hint={t('reports.send.replyHint', {email})}
          multiline
        />
      </Card>
      {missingCount > 0 && (
        <RowGroup>
          <SwitchRow
            icon="cloudUpload"
            tone="amber"
            title={t('reports.send.waitForPhotos')}
            subtitle={t('reports.missingPhotos', {count: missingCount})}
            value={waitsForPhotos}
            onChange={setWaitsForPhotos}
          />
        </RowGroup>
      )}
      <ReportCard visit={visit} options={options} />
    </FormScreen>
  );
}

export function SendReportScreen({
  route,
}: RootScreenProps<'SendReport'>): ReactElement {
  const {t} = useTranslation();
  const item = useLiveQuery(observeVisit, route.params.visitId);
  return item ? (
    <SendReportForm item={item} />
  ) : (
    <MissingRecordScreen
      title={t('reports.sendToCustomer')}
      isLoading={item === undefined}
    />
  );
}
