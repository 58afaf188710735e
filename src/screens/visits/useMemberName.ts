import {useTranslation} from 'react-i18next';
import {observeMemberNames} from '../../database/members/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';

export type GetMemberName = (userId: string) => string;

/** Returns a function that names a member of `companyId`. Names are blank while they load. */
export function useMemberName(companyId: string): GetMemberName {
  const {t} = useTranslation();
  const names = useLiveQuery(observeMemberNames, companyId);
  return userId =>
    names ? (names.get(userId) ?? t('visits.unknownMember')) : '';
}
