import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/ui';
import {useFormatters} from '../../../../i18n';
import {useServices} from '../../../../services';
import type {DraftLocation} from '../../hooks/useDraftLocation';

interface Props {
  status: DraftLocation['status'];
  startedAt: number;
}

export function LocationRow({status, startedAt}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {links} = useServices();
  if (status === 'denied' || status === 'unavailable') {
    return (
      <ListRow
        icon="mapPin"
        tone="amber"
        title={t('runner.location.none')}
        subtitle={t(`runner.location.${status}`)}
        onPress={status === 'denied' ? links.openSettings : undefined}
      />
    );
  }
  return (
    <ListRow
      icon="mapPin"
      tone={status === 'found' ? 'green' : 'gray'}
      title={t(`runner.location.${status}`)}
      subtitle={t('runner.location.started', {time: formatDateTime(startedAt)})}
    />
  );
}
