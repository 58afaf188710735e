import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SyncStatusPill} from '../../components/sync/SyncStatusPill';
import {
  Avatar,
  Button,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
  SegmentedControl,
  Text,
  useDisclosure,
  useErrorToast,
} from '../../components/ui';
import {LANGUAGE_OPTIONS} from '../../i18n';
import type {RootScreenProps} from '../../navigation/routes';
import {useServices} from '../../services';
import {useAccount, useSession} from '../../session/hooks';
import {colors, sizes} from '../../theme';
import {AppLockRow} from '../appLock/AppLockRow';
import {SignOutDialog} from './components/SignOutDialog';

export function SettingsScreen({
  navigation,
}: RootScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const {config} = useServices();
  const session = useSession();
  const {user} = useAccount();
  const showError = useErrorToast();
  const signOutDialog = useDisclosure();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            left={
              <Avatar
                name={user.displayName}
                size={sizes.touch}
                color={colors.accent}
              />
            }
            title={user.displayName}
            subtitle={user.email}
          />
        </RowGroup>

        <SectionHeader title={t('settings.language')} />
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={user.language}
          onChange={language => session.setLanguage(language).catch(showError)}
        />

        <SectionHeader title={t('settings.phone')} />
        <RowGroup>
          <AppLockRow />
          <ListRow
            icon="cloudUpload"
            tone="amber"
            title={t('syncStatus.title')}
            badge={<SyncStatusPill />}
            onPress={() => navigation.navigate('SyncStatus')}
          />
          <ListRow
            icon="hardDrive"
            tone="teal"
            title={t('settings.storage')}
            onPress={() => navigation.navigate('Storage')}
          />
        </RowGroup>

        <SectionHeader title={t('settings.account')} />
        <RowGroup>
          <ListRow
            icon="user"
            title={t('settings.name.title')}
            onPress={() => navigation.navigate('ChangeName')}
          />
          <ListRow
            icon="keyRound"
            tone="violet"
            title={t('settings.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon="trash"
            tone="red"
            title={t('settings.deleteAccount.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>

        <Button
          variant="secondary"
          icon="logOut"
          label={t('settings.signOut.action')}
          onPress={signOutDialog.open}
        />
        <Text variant="caption" align="center">
          {t('settings.version', {version: config.appVersion})}
        </Text>
      </ScreenScrollView>
      <SignOutDialog
        isVisible={signOutDialog.isVisible}
        onClose={signOutDialog.close}
      />
    </Screen>
  );
}
