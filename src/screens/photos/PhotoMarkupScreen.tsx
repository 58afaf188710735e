import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DarkScreen} from '../../components/photos/DarkScreen';
import {usePhotos} from '../../components/photos/usePhotos';
import {IconButton, showToast, useErrorToast} from '../../components/ui';
import {editPhoto} from '../../database/media/writes';
import type {RootScreenProps} from '../../navigation/routes';
import {useSession} from '../../session/hooks';
import {mediaColors} from '../../theme/media';
import type {MarkupShape} from '../../types';
import {MarkupCanvas} from './components/MarkupCanvas';
import {MarkupToolbar} from './components/MarkupToolbar';
import type {MarkupTool} from './components/MarkupToolbar';
import {TextSheet} from './components/TextSheet';
import {
  isShapeVisible,
  MAX_MARKUP_TEXT_LENGTH,
  MAX_SHAPE_COUNT,
} from './markupShapes';

/** Each shape is saved as it is drawn; the photo's file never changes. */
export function PhotoMarkupScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoMarkup'>): ReactElement {
  const {t} = useTranslation();
  const {scope, photoId} = route.params;
  const session = useSession();
  const showError = useErrorToast();
  const photo = usePhotos(scope)?.find(({id}) => id === photoId);
  const shapes = photo?.markup ?? [];
  const [tool, setTool] = useState<MarkupTool>({kind: 'arrow', color: 'red'});
  /** The text shape that is being typed. */
  const [textShape, setTextShape] = useState<MarkupShape | null>(null);

  function saveShapes(markup: MarkupShape[]): void {
    editPhoto(session, scope, photoId, {markup}).catch(showError);
  }

  function addShape(shape: MarkupShape): void {
    if (shapes.length >= MAX_SHAPE_COUNT) {
      showToast({
        tone: 'error',
        message: t('photos.markup.limitReached', {limit: MAX_SHAPE_COUNT}),
      });
    } else if (shape.kind === 'text') {
      setTextShape({...shape, points: shape.points.slice(-1)});
    } else if (isShapeVisible(shape)) {
      saveShapes([...shapes, shape]);
    }
  }

  function finishText(): void {
    const text = textShape?.text?.trim();
    if (textShape && text) {
      saveShapes([...shapes, {...textShape, text}]);
    }
    setTextShape(null);
  }

  return (
    <DarkScreen
      title={t('photos.markup.title')}
      subtitle={t(`photos.markup.hints.${tool.kind}`)}
      headerRight={
        <IconButton
          variant="plain"
          icon="undo2"
          color={mediaColors.text}
          label={t('common.undo')}
          isDisabled={shapes.length === 0}
          onPress={() => saveShapes(shapes.slice(0, -1))}
        />
      }>
      {photo && (
        <MarkupCanvas
          photo={photo}
          tool={tool}
          pendingShape={textShape}
          onDraw={addShape}
        />
      )}
      {photo && (
        <MarkupToolbar
          tool={tool}
          onChange={setTool}
          onDone={navigation.goBack}
        />
      )}
      <TextSheet
        isVisible={textShape !== null}
        title={t('photos.markup.textTitle')}
        text={textShape?.text ?? ''}
        maxLength={MAX_MARKUP_TEXT_LENGTH}
        onChangeText={text => setTextShape(textShape && {...textShape, text})}
        onClose={finishText}
      />
    </DarkScreen>
  );
}
