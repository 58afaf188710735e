import {useMutation, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  showToast,
  useErrorToast,
} from '../../components/ui';
import {joinLabels} from '../../forms/labels';
import {useFormatters} from '../../i18n';
import {useSession} from '../../session/hooks';
import {StorageSummary} from './components/StorageSummary';

export function StorageScreen(): ReactElement {
  const {t} = useTranslation();
  const {media} = useSession();
  const {formatFileSize} = useFormatters();
  const showError = useErrorToast();
  const {
    data: usage,
    error,
    refetch,
  } = useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => media.measureStorage(),
    gcTime: 0,
  });
  const removableBytes = usage ? usage.expiredBytes + usage.downloadedBytes : 0;
  const cleanUp = useMutation({
    mutationFn: () => media.freeUpSpace(),
    onSuccess: () =>
      showToast({
        message: t('photos.storage.freed', {
          size: formatFileSize(removableBytes),
        }),
      }),
    onError: showError,
    onSettled: () => refetch(),
  });

  return (
    <Screen
      header={<ScreenHeader title={t('photos.storage.title')} />}
      footer={
        usage && (
          <Button
            label={
              removableBytes > 0
                ? joinLabels(
                    t('photos.storage.freeUp'),
                    formatFileSize(removableBytes),
                  )
                : t('photos.storage.nothingToRemove')
            }
            isFlexible
            isDisabled={removableBytes === 0}
            isLoading={cleanUp.isPending}
            onPress={cleanUp.mutate}
          />
        )
      }>
      <ScreenScrollView>
        {usage && <StorageSummary usage={usage} />}
        {!usage &&
          (error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <ListSkeleton />
          ))}
      </ScreenScrollView>
    </Screen>
  );
}
