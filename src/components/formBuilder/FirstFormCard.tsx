import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {observeFirstFormStage} from '../../database/formDrafts/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useCurrentCompanyId, usePermission} from '../../session/hooks';
import {FormIntro} from '../form/FormIntro';
import {Button, Card} from '../ui';

/** Leads an admin to the form builder until the company has a published form. */
export function FirstFormCard(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canManageForms = usePermission('manageForms');
  const stage = useLiveQuery(observeFirstFormStage, useCurrentCompanyId());
  if (!canManageForms || (stage !== 'none' && stage !== 'draft')) {
    return null;
  }
  return (
    <Card>
      <FormIntro
        icon="layoutTemplate"
        title={t('formBuilder.forms.firstFormTitle')}
        message={t('formBuilder.forms.emptyMessage')}
      />
      {stage === 'draft' ? (
        <Button
          label={t('formBuilder.forms.finishDraft')}
          onPress={() => navigation.navigate('Forms')}
        />
      ) : (
        <Button
          label={t('formBuilder.forms.startFromTemplate')}
          onPress={() => navigation.navigate('TemplateGallery')}
        />
      )}
    </Card>
  );
}
