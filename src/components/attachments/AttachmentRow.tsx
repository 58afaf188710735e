import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {joinLabels} from '../../forms/labels';
import {useFormatters} from '../../i18n';
import {colors} from '../../theme';
import type {Attachment} from '../../types';
import {Column, IconButton, ListRow, Row} from '../ui';

interface Props {
  attachment: Attachment;
  /** Follows the file's size. */
  detail?: string;
  badge?: ReactNode;
  onRemove?: (attachment: Attachment) => void;
}

/** A PDF that opens in the viewer. */
export function AttachmentRow({
  attachment,
  detail,
  badge,
  onRemove,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatFileSize} = useFormatters();
  const {id, fileName, sizeBytes} = attachment;
  return (
    <Row gap="none">
      <Column isFlexible>
        <ListRow
          icon="fileText"
          title={fileName}
          subtitle={joinLabels(formatFileSize(sizeBytes), detail)}
          badge={badge}
          hasChevron={!onRemove}
          onPress={() =>
            navigation.navigate('PdfViewer', {title: fileName, mediaId: id})
          }
        />
      </Column>
      {onRemove && (
        <IconButton
          variant="plain"
          icon="trash"
          color={colors.textSecondary}
          label={t('attachments.remove', {fileName})}
          onPress={() => onRemove(attachment)}
        />
      )}
    </Row>
  );
}
