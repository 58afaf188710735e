import {RootStack} from '../../navigation/rootStack';
import {ChecklistPreviewScreen} from './ChecklistPreviewScreen';
import {FormEditorScreen} from './FormEditorScreen';
import {FormsScreen} from './FormsScreen';
import {FormTranslationsScreen} from './FormTranslationsScreen';
import {FormVersionScreen} from './FormVersionScreen';
import {FormVersionsScreen} from './FormVersionsScreen';
import {ImportChecklistScreen} from './ImportChecklistScreen';
import {PublishFormScreen} from './PublishFormScreen';
import {TemplateGalleryScreen} from './TemplateGalleryScreen';
import {TemplatePreviewScreen} from './TemplatePreviewScreen';

export const formBuilderScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Forms" component={FormsScreen} />
    <RootStack.Screen
      name="TemplateGallery"
      component={TemplateGalleryScreen}
    />
    <RootStack.Screen
      name="TemplatePreview"
      component={TemplatePreviewScreen}
    />
    <RootStack.Screen
      name="ImportChecklist"
      component={ImportChecklistScreen}
    />
    <RootStack.Screen
      name="ChecklistPreview"
      component={ChecklistPreviewScreen}
    />
    <RootStack.Screen name="FormEditor" component={FormEditorScreen} />
    <RootStack.Screen
      name="FormTranslations"
      component={FormTranslationsScreen}
    />
    <RootStack.Screen name="PublishForm" component={PublishFormScreen} />
    <RootStack.Screen name="FormVersions" component={FormVersionsScreen} />
    <RootStack.Screen name="FormVersion" component={FormVersionScreen} />
  </RootStack.Group>
);
