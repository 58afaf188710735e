import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormIntro} from '../../components/form/FormIntro';
import {
  Banner,
  Button,
  Card,
  Column,
  ErrorBanner,
  Pill,
  Row,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  showToast,
  Text,
} from '../../components/ui';
import {getErrorKey} from '../../i18n';
import type {RootScreenProps} from '../../navigation/routes';
import {ImportPreview} from './ImportPreview';
import {useCustomerImport} from './useCustomerImport';

export function ImportCustomersScreen({
  navigation,
}: RootScreenProps<'ImportCustomers'>): ReactElement {
  const {t} = useTranslation();
  const {preview, error, isBusy, chooseFile, importFile} = useCustomerImport();
  const columnNames = t('customerImport.columns', {returnObjects: true});
  const fileErrors: Record<string, string> = t('customerImport.errors', {
    returnObjects: true,
  });
  const fileError = fileErrors[getErrorKey(error)];
  const canImport = preview?.result.errors.length === 0;

  function finishImport(): void {
    showToast({message: t('customerImport.done')});
    navigation.goBack();
  }

  const chooseAction = {
    label: t(
      preview ? 'customerImport.chooseAnother' : 'customerImport.chooseFile',
    ),
    onPress: chooseFile,
  };
  const mainAction = canImport
    ? {
        label: t('customerImport.submit'),
        onPress: () => importFile(preview.document, finishImport),
      }
    : chooseAction;
  return (
    <Screen
      header={<ScreenHeader title={t('customerImport.title')} />}
      footer={
        <Column gap="md" isFlexible>
          {fileError ? (
            <Banner tone="red" message={fileError} />
          ) : (
            <ErrorBanner error={error} />
          )}
          <Button {...mainAction} isLoading={isBusy} />
        </Column>
      }>
      <ScreenScrollView>
        {preview && (
          <ImportPreview
            fileName={preview.document.fileName}
            result={preview.result}
          />
        )}
        {canImport ? (
          <Button {...chooseAction} variant="secondary" isDisabled={isBusy} />
        ) : (
          <Card gap="lg">
            <FormIntro
              icon="fileSpreadsheet"
              tone="green"
              title={t('customerImport.introTitle')}
              message={t('customerImport.introMessage')}
            />
            <Row isWrapping>
              {Object.entries(columnNames).map(([key, name]) => (
                <Pill
                  key={key}
                  tone={key === 'customer' ? 'blue' : 'gray'}
                  label={name}
                />
              ))}
            </Row>
            <Text variant="caption">{t('customerImport.sitesHint')}</Text>
          </Card>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
