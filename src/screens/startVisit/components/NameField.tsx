import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CustomerOrSite} from '../../../components/customers/CustomerOrSiteRow';
import {NamePickerSheet} from '../../../components/customers/NamePickerSheet';
import {PickerField, useDisclosure} from '../../../components/ui';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useValidationMessage} from '../../../i18n';

interface Props {
  kind: 'customer' | 'site';
  /** Undefined while loading. */
  rows: CustomerOrSite[] | undefined;
  selectedRow: CustomerOrSite | null | undefined;
  isRequired: boolean;
  /** A translation key. */
  errorKey: string | undefined;
  onChange: (id: string | null) => void;
  /** Resolves with the id of the new row. */
  createRow: (name: string) => Promise<string>;
}

/** Chooses a customer or a site, or adds one by name. */
export function NameField({
  kind,
  rows,
  selectedRow,
  isRequired,
  errorKey,
  onChange,
  createRow,
}: Props): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const error = useValidationMessage(errorKey);

  function selectRow(id: string): void {
    onChange(id);
    sheet.close();
  }

  const addRow = useExclusiveAction(async (name: string) => {
    // The button stays pressable while the sheet fades out.
    if (sheet.isVisible) {
      selectRow(await createRow(name));
    }
  });

  return (
    <>
      <PickerField
        label={t(`common.${kind}`)}
        icon={kind === 'site' ? 'mapPin' : 'building'}
        text={selectedRow?.record.name}
        placeholder={t('startVisit.chooseOrAdd')}
        isRequired={isRequired}
        error={error}
        onPress={sheet.open}
        onClear={() => onChange(null)}
      />
      {rows && (
        <NamePickerSheet
          isVisible={sheet.isVisible}
          onClose={sheet.close}
          title={t(`common.${kind}`)}
          searchLabel={t(`startVisit.${kind}.search`)}
          emptyMessage={t(`startVisit.${kind}.empty`)}
          rows={rows}
          onSelect={row => selectRow(row.id)}
          onCreate={addRow}
        />
      )}
    </>
  );
}
