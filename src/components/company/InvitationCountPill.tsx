import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../session/hooks';
import {Pill} from '../ui';

/** Renders nothing without an invitation. */
export function InvitationCountPill(): ReactElement | null {
  const {t} = useTranslation();
  const {memberships, hiddenInvitationCount} = useAccount();
  const count =
    hiddenInvitationCount +
    memberships.filter(({status}) => status === 'invited').length;
  return count > 0 ? (
    <Pill
      tone="violet"
      icon="mail"
      label={t('companies.invitation.count', {count})}
    />
  ) : null;
}
