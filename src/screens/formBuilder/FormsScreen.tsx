import {type ReactElement, useState} from 'react';
import {
  Button,
  List,
  Screen,
  ScreenHeader,
  SectionHeader,
  useDisclosure,
} from '../../components/ui';
import {
  observeWorkingCopies,
  type WorkingCopy,
} from '../../database/formDrafts/queries';
import {getFormTitle} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/routes';
import {useCurrentCompanyId, useMembership} from '../../session/hooks';
import type {Language} from '../../types';
import {FormCard} from './components/FormCard';
import {FormMenu} from './components/FormMenu';
import {useWording} from './descriptions';

const SECTIONS = ['draft', 'published', 'archived'] as const;

type Section = (typeof SECTIONS)[number];

function getSection({publication: {form}}: WorkingCopy): Section {
  if (!form) {
    return 'draft';
  }
  return form.isArchived ? 'archived' : 'published';
}

function listItems(
  workingCopies: WorkingCopy[],
  language: Language,
): (Section | WorkingCopy)[] {
  const getTitle = ({draft}: WorkingCopy): string =>
    getFormTitle(draft.definition, language);
  return SECTIONS.flatMap(section => {
    const forms = workingCopies
      .filter(workingCopy => getSection(workingCopy) === section)
      .sort((left, right) =>
        getTitle(left).localeCompare(getTitle(right), language),
      );
    return forms.length > 0 ? [section, ...forms] : [];
  });
}

export function FormsScreen({
  navigation,
}: RootScreenProps<'Forms'>): ReactElement {
  const {t, language} = useWording();
  const companyId = useCurrentCompanyId();
  const workingCopies = useLiveQuery(observeWorkingCopies, companyId);
  const menu = useDisclosure();
  const [menuForm, setMenuForm] = useState<WorkingCopy>();
  const openGallery = (): void => navigation.navigate('TemplateGallery');

  function openMenu(workingCopy: WorkingCopy): void {
    setMenuForm(workingCopy);
    menu.open();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('formBuilder.forms.title')}
          subtitle={useMembership(companyId)?.companyName}
        />
      }
      footer={
        Boolean(workingCopies?.length) && (
          <Button
            isFlexible
            icon="plus"
            label={t('formBuilder.forms.newForm')}
            onPress={openGallery}
          />
        )
      }>
      <List
        items={workingCopies && listItems(workingCopies, language)}
        keyExtractor={item => (typeof item === 'string' ? item : item.draft.id)}
        getItemType={item => typeof item}
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) =>
          typeof item === 'string' ? (
            <SectionHeader title={t(`formBuilder.forms.sections.${item}`)} />
          ) : (
            <FormCard workingCopy={item} onOpenMenu={openMenu} />
          )
        }
        emptyState={{
          icon: 'layoutTemplate',
          title: t('formBuilder.forms.emptyTitle'),
          message: t('formBuilder.forms.emptyMessage'),
          action: {
            label: t('formBuilder.forms.startFromTemplate'),
            onPress: openGallery,
          },
        }}
      />
      {menuForm && <FormMenu workingCopy={menuForm} menu={menu} />}
    </Screen>
  );
}
