import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import Pdf from 'react-native-pdf';
import {colors} from '../../theme';
import type {PdfViewProps} from '../documents';
import {nativeFiles} from './files';

/** Both platforms report a missing or wrong password with this English text. */
const PASSWORD_ERROR_TEXT = 'Password required';

function renderActivityIndicator(): ReactElement {
  return <ActivityIndicator color={colors.accent} />;
}

export function NativePdfView({
  file,
  password,
  onLoad,
  onPageChange,
  onFailure,
  style,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      // The native view reads the password only when it opens the file.
      key={password}
      source={{uri: nativeFiles.getUri(file)}}
      password={password}
      trustAllCerts={false}
      renderActivityIndicator={renderActivityIndicator}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={pageNumber => onPageChange?.(pageNumber)}
      onError={error =>
        onFailure(
          String(error).includes(PASSWORD_ERROR_TEXT)
            ? 'password'
            : 'unreadable',
        )
      }
      style={style}
    />
  );
}
