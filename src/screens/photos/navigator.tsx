import {RootStack} from '../../navigation/rootStack';
import {DraftPhotosScreen} from './DraftPhotosScreen';
import {PhotoEditorScreen} from './PhotoEditorScreen';
import {PhotoMarkupScreen} from './PhotoMarkupScreen';
import {PhotoViewerScreen} from './PhotoViewerScreen';
import {StorageScreen} from './StorageScreen';

/** The back swipe would take a page turn or a pen stroke. */
const FULL_SCREEN_OPTIONS = {animation: 'fade', gestureEnabled: false} as const;

export const photoScreens = (
  <RootStack.Group>
    <RootStack.Group screenOptions={FULL_SCREEN_OPTIONS}>
      <RootStack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      <RootStack.Screen name="PhotoEditor" component={PhotoEditorScreen} />
      <RootStack.Screen name="PhotoMarkup" component={PhotoMarkupScreen} />
    </RootStack.Group>
    <RootStack.Screen name="DraftPhotos" component={DraftPhotosScreen} />
    <RootStack.Screen name="Storage" component={StorageScreen} />
  </RootStack.Group>
);
