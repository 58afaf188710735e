import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShareFile} from '../../components/reports/useShareFile';
import {
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {DownloadError} from '../../services';
import {useSession} from '../../session/hooks';
import {PdfDocument} from './components/PdfDocument';

const SKELETON_PAGE_HEIGHT = 460;

function LoadStatus({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactElement {
  const {t} = useTranslation();
  if (error instanceof DownloadError && error.statusCode === 404) {
    return (
      <EmptyState
        icon="cloudUpload"
        tone="amber"
        title={t('reports.viewer.notReceivedTitle')}
        message={t('reports.viewer.notReceivedMessage')}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  }
  return error ? (
    <ErrorState error={error} onRetry={onRetry} />
  ) : (
    <Skeleton height={SKELETON_PAGE_HEIGHT} />
  );
}

export function PdfViewerScreen({
  route: {params},
}: RootScreenProps<'PdfViewer'>): ReactElement {
  const {t} = useTranslation();
  const {media} = useSession();
  const shareFile = useShareFile('pdf');
  const {
    data: file,
    error,
    refetch,
  } = useQuery({
    queryKey: ['pdfFile', params],
    queryFn: () =>
      'file' in params ? params.file : media.loadFile(params.mediaId, 'pdf'),
    gcTime: 0,
  });

  const shareButton = file && (
    <IconButton
      icon="share"
      label={t('common.share')}
      onPress={() => shareFile({file, fileName: params.title})}
    />
  );
  return (
    <Screen header={<ScreenHeader title={params.title} right={shareButton} />}>
      {file ? (
        <PdfDocument file={file} />
      ) : (
        <ScreenScrollView>
          <LoadStatus error={error} onRetry={() => void refetch()} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
