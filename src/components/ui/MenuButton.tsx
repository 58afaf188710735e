import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {type MenuItem, MenuSheet} from './MenuSheet';
import {useDisclosure} from './useDisclosure';

interface Props {
  /** The sheet's title. */
  title: string;
  items: readonly MenuItem[];
}

/** The "More options" button and its sheet. Without `items`, the button is hidden. */
export function MenuButton({title, items}: Props): ReactElement {
  const {t} = useTranslation();
  const menu = useDisclosure();

  return (
    <>
      {items.length > 0 && (
        <IconButton
          icon="ellipsisVertical"
          label={t('common.moreOptions')}
          onPress={menu.open}
        />
      )}
      <MenuSheet
        isVisible={menu.isVisible}
        onClose={menu.close}
        title={title}
        items={items}
      />
    </>
  );
}
