import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ChipTabs,
  Column,
  ErrorState,
  FieldFrame,
  List,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
} from '../../components/ui';
import {createBlankDefinition} from '../../forms/editing/elements';
import {LANGUAGE_OPTIONS} from '../../i18n';
import type {RootScreenProps} from '../../navigation/routes';
import {useServices} from '../../services';
import {useCurrentCompanyId, useSession} from '../../session/hooks';
import type {
  ChecklistOptions,
  ChecklistPreview,
  FormDefinition,
  SkippedLine,
} from '../../types';
import {requestPreview} from './checklist/requestPreview';
import {TableOptions} from './checklist/TableOptions';
import {useImportErrorMessage} from './checklist/useImportErrorMessage';
import {StepOutline} from './components/StepOutline';
import {summarizeSize, useWording} from './descriptions';
import {useCreateForm} from './useCreateForm';

/** The title goes to the language that the questions are in. */
function buildDefinition(
  {title, steps}: ChecklistPreview,
  fileName: string,
): FormDefinition {
  const isEnglish = steps.some(({fields}) =>
    fields.some(({labelEn}) => labelEn),
  );
  return {
    ...createBlankDefinition(),
    [isEnglish ? 'titleEn' : 'titleEs']:
      title || fileName.replace(/\.\w+$/, ''),
    steps,
  };
}

function SkippedLineCard({line}: {line: SkippedLine}): ReactElement {
  const {t} = useTranslation();
  const reason = t(`formBuilder.import.skipReasons.${line.reason}`);
  return (
    <Card>
      <Column gap="xxs">
        <Text>{line.text}</Text>
        <Text variant="caption">
          {t('formBuilder.import.skippedLine', {
            number: line.lineNumber,
            reason,
          })}
        </Text>
      </Column>
    </Card>
  );
}

export function ChecklistPreviewScreen({
  route,
}: RootScreenProps<'ChecklistPreview'>): ReactElement {
  const {t, language} = useWording();
  const {source} = route.params;
  const session = useSession();
  const {files} = useServices();
  const companyId = useCurrentCompanyId();
  const createForm = useCreateForm();
  const [options, setOptions] = useState<ChecklistOptions>({language});
  const [showsSkippedLines, setShowsSkippedLines] = useState(false);
  const request = {companyId, source, options};
  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['checklistPreview', request],
    queryFn: () => requestPreview(session, files, request),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const errorMessage = useImportErrorMessage(error);
  const fileName = 'fileName' in source ? source.fileName : '';
  const definition = preview?.steps.length
    ? buildDefinition(preview, fileName)
    : null;

  useEffect(
    () => () => {
      if ('file' in source) {
        // The system clears the cache by itself if this fails.
        files.remove(source.file).catch(() => {});
      }
    },
    [files, source],
  );

  const header = preview && (
    <>
      {preview.table ? (
        <TableOptions
          table={preview.table}
          options={options}
          onChange={setOptions}
        />
      ) : (
        <FieldFrame label={t('formBuilder.import.language')}>
          <SegmentedControl
            label={t('formBuilder.import.language')}
            options={LANGUAGE_OPTIONS}
            value={options.language}
            onChange={value => setOptions({language: value})}
          />
        </FieldFrame>
      )}
      <ChipTabs
        label={t('formBuilder.view')}
        options={[
          {value: false, label: summarizeSize(t, preview.steps)},
          {
            value: true,
            label: t('formBuilder.import.skippedCount', {
              count: preview.skippedLines.length,
            }),
          },
        ]}
        value={showsSkippedLines}
        onChange={setShowsSkippedLines}
      />
      {definition && !showsSkippedLines && (
        <StepOutline key={options.sheetIndex} definition={definition} />
      )}
      {!definition && (
        <Banner
          tone="amber"
          title={t('formBuilder.import.noQuestions')}
          message={t('formBuilder.import.noQuestionsMessage')}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('formBuilder.import.previewTitle')}
          subtitle={fileName || t('formBuilder.import.pastedText')}
        />
      }
      footer={
        error ? (
          <Button
            isFlexible
            variant="secondary"
            label={t('common.retry')}
            onPress={refetch}
          />
        ) : (
          <Button
            isFlexible
            isLoading={isFetching}
            isDisabled={!definition}
            label={t('formBuilder.import.createDraft')}
            onPress={() =>
              definition && createForm({templateKey: null, definition})
            }
          />
        )
      }>
      <List
        items={
          error || (preview && !showsSkippedLines) ? [] : preview?.skippedLines
        }
        keyExtractor={(_, index) => String(index)}
        renderItem={({item}) => <SkippedLineCard line={item} />}
        maintainVisibleContentPosition={{disabled: true}}
        header={
          error ? (
            <ErrorState error={error} customMessage={errorMessage} />
          ) : (
            header
          )
        }
      />
    </Screen>
  );
}
