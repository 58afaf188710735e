import type {ChecklistSource} from './checklist/requestPreview';

export type FormBuilderRoutes = {
  Forms: undefined;
  TemplateGallery: undefined;
  TemplatePreview: {templateKey: string};
  ImportChecklist: undefined;
  ChecklistPreview: {source: ChecklistSource};
  FormEditor: {formId: string};
  // These open above the editor and work on its draft.
  FormTranslations: undefined;
  PublishForm: undefined;
  FormVersions: undefined;
  FormVersion: {version: number};
};
