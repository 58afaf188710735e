import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRoleLabel} from '../../components/company/useRoleLabel';
import {
  Avatar,
  Column,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Text,
} from '../../components/ui';
import {joinLabels} from '../../forms/labels';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import type {RootScreenProps} from '../../navigation/routes';
import {useMemberships, useSession} from '../../session/hooks';
import {colors} from '../../theme';
import {transferRequest} from './transferRequest';
import {useStartVisit} from './useStartVisit';

export function ChooseCompanyScreen({
  route,
}: RootScreenProps<'ChooseCompany'>): ReactElement {
  const {request} = route.params;
  const {t} = useTranslation();
  const {database} = useSession();
  const memberships = useMemberships();
  const getRoleLabel = useRoleLabel();
  const startVisit = useStartVisit('replace');

  const chooseCompany = useExclusiveAction(async (companyId: string) => {
    const companyRequest = await transferRequest(database, request, companyId);
    startVisit({...companyRequest, isCompanyConfirmed: true});
  });

  return (
    <Screen
      header={<ScreenHeader leading="close" title={t('startVisit.title')} />}>
      <ScreenScrollView>
        <Column gap="xs">
          <Text role="heading" variant="page">
            {t('startVisit.company.question')}
          </Text>
          <Text color={colors.textSecondary}>
            {t('startVisit.company.message')}
          </Text>
        </Column>
        {memberships.map(membership => {
          const {companyId, companyName, permissions} = membership;
          const canLogVisits = permissions.includes('logVisits');
          return (
            <RowGroup key={companyId}>
              <ListRow
                left={<Avatar name={companyName} size={42} />}
                title={companyName}
                subtitle={joinLabels(
                  getRoleLabel(membership),
                  !canLogVisits && t('startVisit.company.noFieldRole'),
                )}
                isDisabled={!canLogVisits}
                hasChevron={canLogVisits}
                onPress={() => chooseCompany(companyId)}
              />
            </RowGroup>
          );
        })}
      </ScreenScrollView>
    </Screen>
  );
}
