import {RootStack} from '../../navigation/rootStack';
import {RunnerScreen} from './RunnerScreen';
import {VisitSubmittedScreen} from './VisitSubmittedScreen';

export const runnerScreens = (
  <RootStack.Group screenOptions={{gestureEnabled: false}}>
    <RootStack.Screen
      name="Runner"
      component={RunnerScreen}
      getId={({params}) => params.draftId}
    />
    <RootStack.Screen
      name="VisitSubmitted"
      component={VisitSubmittedScreen}
      options={{animation: 'fade'}}
    />
  </RootStack.Group>
);
