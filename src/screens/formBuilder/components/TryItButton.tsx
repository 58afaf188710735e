import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, showToast} from '../../../components/ui';
import {startTryOutDraft} from '../../../database/drafts/writes';
import {countFields} from '../../../forms/definitionChecks';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useCurrentCompanyId, useSession} from '../../../session/hooks';
import type {FormDefinition} from '../../../types';

interface Props {
  /** Called on a press, so that the button need not render again with each edit. */
  getDefinition: () => FormDefinition;
}

export function TryItButton({getDefinition}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const companyId = useCurrentCompanyId();
  const navigation = useNavigation();
  const openRunner = useExclusiveAction(async () => {
    const definition = getDefinition();
    if (countFields(definition) === 0) {
      showToast({message: t('formBuilder.editor.nothingToTry'), tone: 'info'});
      return;
    }
    const draftId = await startTryOutDraft(session, {companyId, definition});
    navigation.navigate('Runner', {draftId});
  });
  return (
    <Button
      variant="secondary"
      icon="eye"
      label={t('formBuilder.tryIt')}
      onPress={openRunner}
    />
  );
}
