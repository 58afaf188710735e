import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_IMPORT_BYTES} from '../../api/documentUpload';
import {
  Banner,
  Button,
  Card,
  DiscardGuard,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  TextField,
} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {selectIsOnline} from '../../redux/connectivity/slice';
import {useAppSelector} from '../../redux/hooks';
import {useServices} from '../../services';
import {ImportErrorBanner} from './checklist/ImportErrorBanner';

export function ImportChecklistScreen({
  navigation,
}: RootScreenProps<'ImportChecklist'>): ReactElement {
  const {t} = useTranslation();
  const {documentPicker} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const [text, setText] = useState('');
  const [isTextMissing, setIsTextMissing] = useState(false);
  const [pickerError, setPickerError] = useState<unknown>(null);
  const hasText = text.trim() !== '';

  async function pickFile(): Promise<void> {
    setPickerError(null);
    const source = await documentPicker.pickDocument({
      kind: 'table',
      maxSizeBytes: MAX_IMPORT_BYTES,
    });
    if (source) {
      navigation.navigate('ChecklistPreview', {source});
    }
  }

  function readText(): void {
    setIsTextMissing(!hasText);
    if (hasText) {
      navigation.navigate('ChecklistPreview', {source: {text}});
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('formBuilder.import.title')}
          subtitle={t('formBuilder.import.subtitle')}
        />
      }
      footer={
        <Button
          isFlexible
          label={t('formBuilder.import.read')}
          onPress={readText}
        />
      }>
      <ScreenScrollView>
        {!isOnline && (
          <Banner
            tone="amber"
            icon="cloudOff"
            message={t('formBuilder.import.needsSignal')}
          />
        )}
        <ImportErrorBanner error={pickerError} />
        <RowGroup>
          <ListRow
            icon="fileSpreadsheet"
            tone="green"
            title={t('formBuilder.import.chooseFile')}
            subtitle={t('formBuilder.import.fileDescription')}
            onPress={() => pickFile().catch(setPickerError)}
          />
        </RowGroup>
        <Card>
          <TextField
            label={t('formBuilder.import.paste')}
            hint={t('formBuilder.import.pasteHint')}
            error={
              isTextMissing && !hasText
                ? t('formBuilder.import.textMissing')
                : undefined
            }
            placeholder={t('formBuilder.import.pasteExample')}
            multiline
            value={text}
            onChangeText={setText}
            style={styles.text}
          />
        </Card>
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={hasText && isFocused} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: {minHeight: 220, maxHeight: 320},
});
