import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useMediaUri} from '../../../components/photos/useMediaUri';
import {
  Banner,
  Button,
  Column,
  ErrorBanner,
  FieldFrame,
  Icon,
  IconButton,
  Row,
  showToast,
} from '../../../components/ui';
import {editCompany} from '../../../database/companies/writes';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useServices} from '../../../services';
import {useSession} from '../../../session/hooks';
import {colors, radii, spacing} from '../../../theme';
import type {CompanyRecord} from '../../../types';

interface Props {
  company: CompanyRecord;
}

function LogoPreview({mediaId}: {mediaId: string}): ReactElement {
  const {t} = useTranslation();
  const {uri, status} = useMediaUri(mediaId, 'logo');
  return (
    <View style={styles.preview}>
      {uri ? (
        <Image
          alt={t('companySettings.logo.title')}
          source={{uri}}
          resizeMode="contain"
          style={styles.image}
        />
      ) : (
        <Icon
          name={status === 'loading' ? 'image' : 'cloudOff'}
          color={colors.textSecondary}
        />
      )}
    </View>
  );
}

/** Saves at once, since a file that no operation names is cleaned up. */
export function LogoField({company: {id, logoMediaId}}: Props): ReactElement {
  const {t} = useTranslation();
  const {links, photoLibrary} = useServices();
  const session = useSession();
  const selection = useMutation({
    mutationFn: async () => {
      const result = await photoLibrary.pickPhotos(1);
      if (result.status === 'picked' && result.files[0]) {
        const mediaId = await session.media.importLogo(result.files[0]);
        await editCompany(session, id, {logoMediaId: mediaId});
        showToast({message: t('companySettings.logo.saved')});
      }
      return result.status;
    },
  });
  const restoreLogo = useExclusiveAction(() =>
    editCompany(session, id, {logoMediaId}),
  );
  const removeLogo = useExclusiveAction(async () => {
    await editCompany(session, id, {logoMediaId: null});
    showToast({
      message: t('companySettings.logo.removed'),
      onUndo: restoreLogo,
    });
  });

  return (
    <FieldFrame label={t('companySettings.logo.title')}>
      <Column gap="sm">
        {logoMediaId ? <LogoPreview mediaId={logoMediaId} /> : null}
        <Row>
          <Button
            variant={logoMediaId ? 'secondary' : 'dashed'}
            isCompact
            isFlexible
            icon="image"
            label={t(
              logoMediaId
                ? 'companySettings.logo.change'
                : 'companySettings.logo.add',
            )}
            isLoading={selection.isPending}
            onPress={() => selection.mutate()}
          />
          {logoMediaId ? (
            <IconButton
              icon="trash"
              color={colors.danger}
              label={t('companySettings.logo.remove')}
              onPress={removeLogo}
            />
          ) : null}
        </Row>
        {selection.data === 'denied' && (
          <Banner
            tone="amber"
            message={t('companySettings.logo.denied')}
            action={{
              label: t('common.openSettings'),
              onPress: () => links.openSettings(),
            }}
          />
        )}
        {(selection.data === 'failed' || selection.data === 'missing') && (
          <Banner tone="red" message={t('companySettings.logo.unavailable')} />
        )}
        <ErrorBanner error={selection.error} />
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  image: {width: '100%', height: '100%'},
});
