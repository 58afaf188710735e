import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CustomerOrSite} from '../../../components/customers/CustomerOrSiteRow';
import {NamePickerSheet} from '../../../components/customers/NamePickerSheet';
import {
  ConfirmDialog,
  type Disclosure,
  showToast,
  useActionAfterClose,
  useDisclosure,
} from '../../../components/ui';
import {findSimilarRows} from '../../../database/customers/nameMatches';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import type {MergePayload} from '../../../types';

interface Props {
  kind: 'customer' | 'site';
  disclosure: Disclosure;
  /** The duplicate, which the merge removes. */
  source: CustomerOrSite;
  /** The possible targets. It may include `source`. */
  rows: CustomerOrSite[];
  mergeRows: (payload: MergePayload) => Promise<void>;
}

/** Asks which row to keep, likely duplicates first, and then for confirmation. */
export function MergeSheet({
  kind,
  disclosure,
  source,
  rows,
  mergeRows,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [target, setTarget] = useState<CustomerOrSite | null>(null);
  const dialog = useDisclosure();
  const afterSheet = useActionAfterClose(disclosure.close);
  const afterDialog = useActionAfterClose(dialog.close);
  const targets = useMemo(() => {
    const otherRows = rows.filter(row => row.id !== source.id);
    return [
      ...new Set([
        ...findSimilarRows(otherRows, source.record.name),
        ...otherRows,
      ]),
    ];
  }, [rows, source]);
  const names = {source: source.record.name, target: target?.record.name ?? ''};

  const mergeIntoTarget = useExclusiveAction(async () => {
    if (target) {
      await mergeRows({sourceId: source.id, targetId: target.id});
      showToast({message: t('customers.merge.done', names)});
    }
  });

  return (
    <>
      <NamePickerSheet
        isVisible={disclosure.isVisible}
        onClose={disclosure.close}
        onClosed={afterSheet.runPendingAction}
        title={t(`customers.merge.${kind}.choose`)}
        subtitle={t('customers.merge.chooseHint', names)}
        searchLabel={t('common.search')}
        emptyMessage={t(`customers.merge.${kind}.empty`)}
        rows={targets}
        onSelect={row => {
          setTarget(row);
          afterSheet.closeThenRun(dialog.open);
        }}
      />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        onClose={dialog.close}
        onClosed={afterDialog.runPendingAction}
        title={t('customers.merge.confirmTitle', names)}
        message={t(`customers.merge.${kind}.confirmMessage`, names)}
        confirmLabel={t('customers.merge.confirm')}
        isDestructive
        onConfirm={() => afterDialog.closeThenRun(mergeIntoTarget)}
      />
    </>
  );
}
