import {RootStack} from '../../navigation/rootStack';
import {CameraScreen} from './CameraScreen';

export const cameraScreens = (
  <RootStack.Group
    screenOptions={{animation: 'slide_from_bottom', gestureEnabled: false}}>
    <RootStack.Screen name="Camera" component={CameraScreen} />
  </RootStack.Group>
);
