import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuButton} from '../../../../components/ui';
import {formatInstanceNumber} from '../../../../forms/summary';
import {useLanguage} from '../../../../i18n';
import type {FormStep, RepeatInstance} from '../../../../types';
import type {InstanceActions} from '../../hooks/useInstanceActions';

interface Props {
  step: FormStep;
  instance: RepeatInstance;
  actions: InstanceActions;
}

export function InstanceMenu({step, instance, actions}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <MenuButton
      title={formatInstanceNumber({step, instance}, language)}
      items={[
        {
          icon: 'copy',
          label: t('common.duplicate'),
          onPress: () => actions.duplicateItem(step, instance),
        },
        {
          icon: 'trash',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => actions.deleteItem(step, instance),
        },
      ]}
    />
  );
}
