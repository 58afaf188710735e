import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProfileButton} from '../../components/account/ProfileButton';
import {SessionExpiredPrompt} from '../../components/account/SessionExpiredPrompt';
import {
  Banner,
  Column,
  Heading,
  HeroCard,
  Logo,
  Row,
  Screen,
  ScreenScrollView,
  surfaces,
  Text,
} from '../../components/ui';
import {useAccount} from '../../session/hooks';
import {colors, sizes} from '../../theme';
import type {Account} from '../../types';
import {DraftsWithoutHome} from '../home/components/DraftsWithoutHome';
import {CompanyPicker} from './components/CompanyPicker';

function getMessageKey({
  memberships,
  hiddenInvitationCount,
}: Account): 'chooseMessage' | 'pendingMessage' | 'emptyMessage' {
  const statuses = memberships.map(membership => membership.status);
  if (
    statuses.includes('active') ||
    statuses.includes('invited') ||
    hiddenInvitationCount > 0
  ) {
    return 'chooseMessage';
  }
  return statuses.includes('requested') ? 'pendingMessage' : 'emptyMessage';
}

/** The first screen of a user who has no current company. */
export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  const account = useAccount();
  const {user} = account;
  const [firstName = ''] = user.displayName.split(' ');
  const endedMemberships = account.memberships.filter(
    ({status}) => status === 'removed',
  );
  return (
    <Screen
      header={
        <Row gap="md" style={surfaces.header}>
          <Logo size={sizes.touch} />
          <Heading
            title={t('common.appName')}
            subtitle={user.email}
            numberOfLines={1}
          />
          <ProfileButton />
        </Row>
      }>
      <ScreenScrollView>
        <HeroCard>
          <Column gap="xs">
            <Text role="heading" variant="page" color={colors.textOnAccent}>
              {t('companies.welcome', {name: firstName})}
            </Text>
            <Text color={colors.textOnAccent}>
              {t(`companies.${getMessageKey(account)}`)}
            </Text>
          </Column>
        </HeroCard>
        {endedMemberships.map(({companyId, companyName}) => (
          <Banner
            key={companyId}
            tone="gray"
            title={t('companies.noAccess.title', {company: companyName})}
            message={t('companies.noAccess.message')}
          />
        ))}
        <DraftsWithoutHome />
        <CompanyPicker />
      </ScreenScrollView>
      <SessionExpiredPrompt />
    </Screen>
  );
}
