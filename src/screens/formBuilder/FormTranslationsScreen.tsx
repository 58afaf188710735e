import {type ReactElement, useEffect, useState} from 'react';
import {
  Button,
  Card,
  Column,
  Divider,
  EmptyState,
  ProgressBar,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Text,
  TextField,
} from '../../components/ui';
import {MAX_HELP_LENGTH, MAX_LABEL_LENGTH} from '../../forms/definitionLimits';
import {buildTranslationEdit} from '../../forms/editing/translations';
import {joinLabels} from '../../forms/labels';
import type {RootScreenProps} from '../../navigation/routes';
import {
  selectDefinition,
  selectMissingTranslations,
  selectReferences,
} from '../../redux/formEditor/selectors';
import {
  definitionEdited,
  sheetClosed,
  sheetOpened,
} from '../../redux/formEditor/slice';
import {useAppStore} from '../../redux/hooks';
import {getFieldName, getStepName, useWording} from './descriptions';

export function FormTranslationsScreen({
  navigation,
}: RootScreenProps<'FormTranslations'>): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const store = useAppStore();
  // A snapshot, so that a text keeps its turn once its first letter is typed.
  const [translations] = useState(() =>
    selectMissingTranslations(store.getState()),
  );
  const [references] = useState(() => selectReferences(store.getState()));
  const [texts, setTexts] = useState<Record<number, string>>({});
  const [index, setIndex] = useState(0);
  const translation = translations[index];

  useEffect(() => {
    store.dispatch(sheetOpened({kind: 'translation'}));
    return () => {
      store.dispatch(sheetClosed());
    };
  }, [store, index]);

  if (!translation) {
    return (
      <Screen
        header={<ScreenHeader title={t('formBuilder.translations.title')} />}>
        <EmptyState
          icon="languages"
          tone="green"
          title={t('formBuilder.translations.completeTitle')}
          message={t('formBuilder.translations.completeMessage')}
        />
      </Screen>
    );
  }

  const text = texts[index] ?? '';
  const isLast = index === translations.length - 1;
  const progress = t('formBuilder.translations.progress', {
    number: index + 1,
    total: translations.length,
  });
  const label = t(`formBuilder.translations.kinds.${translation.kind}`);
  const sourceLanguage = translation.language === 'es' ? 'en' : 'es';
  const step =
    'stepId' in translation && references.steps.get(translation.stepId)?.step;
  const field =
    'fieldId' in translation &&
    translation.kind !== 'label' &&
    references.fields.get(translation.fieldId)?.field;
  const nextLabel = text.trim()
    ? t('common.next')
    : t('formBuilder.translations.skip');
  const showNext = (): void =>
    isLast ? navigation.goBack() : setIndex(index + 1);

  const changeText = (newText: string): void => {
    setTexts({...texts, [index]: newText});
    store.dispatch(
      definitionEdited(
        buildTranslationEdit(
          selectDefinition(store.getState()),
          translation,
          newText,
        ),
      ),
    );
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('formBuilder.translations.title')}
          subtitle={joinLabels(progress, step && getStepName(wording, step))}
        />
      }
      footer={
        <>
          {index > 0 && (
            <Button
              variant="secondary"
              label={t('formBuilder.translations.previous')}
              onPress={() => setIndex(index - 1)}
            />
          )}
          <Button
            isFlexible
            label={isLast ? t('common.done') : nextLabel}
            onPress={showNext}
          />
        </>
      }>
      <ScreenScrollView>
        <ProgressBar
          progress={(index + 1) / translations.length}
          label={progress}
        />
        <Card>
          <Column gap="xs">
            <Text variant="caption">
              {joinLabels(
                t(`formBuilder.inLanguage.${sourceLanguage}`, {label}),
                field && getFieldName(wording, field),
              )}
            </Text>
            <Text variant="section">{translation.sourceText}</Text>
          </Column>
          <Divider />
          <TextField
            autoFocus
            label={t(`formBuilder.inLanguage.${translation.language}`, {label})}
            hint={t('formBuilder.translations.fallback')}
            value={text}
            onChangeText={changeText}
            {...(translation.kind === 'help'
              ? {multiline: true, maxLength: MAX_HELP_LENGTH}
              : {
                  maxLength: MAX_LABEL_LENGTH,
                  returnKeyType: 'next',
                  submitBehavior: 'submit',
                  onSubmitEditing: showNext,
                })}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
