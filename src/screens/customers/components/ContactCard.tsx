import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SyncStatePill} from '../../../components/sync/SyncStatePill';
import {
  Avatar,
  Column,
  ListRow,
  Row,
  RowGroup,
  showToast,
  Text,
} from '../../../components/ui';
import type {CustomerRow} from '../../../database/customers/table';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';

interface Props {
  customer: CustomerRow;
}

export function ContactCard({customer}: Props): ReactElement {
  const {t} = useTranslation();
  const {links} = useServices();
  const {name, contactName, phone, email} = customer.record;
  const openContactApp = useExclusiveAction(
    async (openApp: () => Promise<boolean>) => {
      if (!(await openApp())) {
        showToast({tone: 'info', message: t('customers.contact.noApp')});
      }
    },
  );

  return (
    <RowGroup>
      <Row gap="md" style={styles.identity}>
        <Avatar name={name} size={52} />
        <Column gap="xxs" align="flex-start" isFlexible>
          <Text role="heading" variant="section">
            {name}
          </Text>
          {contactName ? <Text variant="caption">{contactName}</Text> : null}
          <SyncStatePill syncState={customer.syncState} />
        </Column>
      </Row>
      {phone ? (
        <ListRow
          icon="phone"
          tone="green"
          title={t('customers.contact.call')}
          subtitle={phone}
          onPress={() => openContactApp(() => links.openDialer(phone))}
        />
      ) : null}
      {email ? (
        <ListRow
          icon="mail"
          title={t('customers.contact.mail')}
          subtitle={email}
          onPress={() => openContactApp(() => links.openMailComposer(email))}
        />
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  identity: {paddingVertical: spacing.md},
});
