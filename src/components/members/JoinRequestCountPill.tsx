import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pill} from '../ui';
import {useJoinRequests} from './useJoinRequests';

export function JoinRequestCountPill(): ReactElement | null {
  const {t} = useTranslation();
  const count = useJoinRequests().length;
  return count > 0 ? (
    <Pill
      tone="amber"
      icon="userPlus"
      label={t('members.requestCount', {count})}
    />
  ) : null;
}
