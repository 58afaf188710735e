import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Column,
  HeroCard,
  Icon,
  Row,
  Text,
  useAnnouncement,
} from '../../../components/ui';
import {colors} from '../../../theme';
import type {Subscription} from '../useSubscription';

const BENEFITS = ['visits', 'offline', 'companies'] as const;

interface Props {
  subscription: Subscription;
}

export function StatusCard({subscription}: Props): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(subscription.title);
  return (
    <HeroCard>
      <Column gap="xs">
        <Text role="heading" variant="page" color={colors.textOnAccent}>
          {subscription.title}
        </Text>
        <Text color={colors.textOnAccentSecondary}>{subscription.message}</Text>
      </Column>
      <Column gap="sm">
        {BENEFITS.map(benefit => (
          <Row key={benefit} align="flex-start">
            <Icon name="circleCheck" color={colors.textOnAccent} />
            <Text color={colors.textOnAccent}>
              {t(`subscription.benefits.${benefit}`)}
            </Text>
          </Row>
        ))}
      </Column>
    </HeroCard>
  );
}
