import {RootStack} from '../../navigation/rootStack';
import {PdfViewerScreen} from './PdfViewerScreen';
import {SendReportScreen} from './SendReportScreen';

export const reportScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PdfViewer" component={PdfViewerScreen} />
    <RootStack.Screen name="SendReport" component={SendReportScreen} />
  </RootStack.Group>
);
