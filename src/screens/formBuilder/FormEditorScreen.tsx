import {type ReactElement, useEffect, useState} from 'react';
import {EmptyState, ErrorState} from '../../components/ui';
import {findWorkingCopy} from '../../database/formDrafts/queries';
import {isDefinitionSupported} from '../../forms/fields';
import type {RootScreenProps} from '../../navigation/routes';
import {editorOpened} from '../../redux/formEditor/slice';
import {useAppDispatch} from '../../redux/hooks';
import {useCurrentCompanyId, useSession} from '../../session/hooks';
import {LoadingScreen} from './components/LoadingScreen';
import {useWording} from './descriptions';
import {FormEditor} from './editor/FormEditor';

type LoadResult = 'open' | 'notFound' | 'unsupported' | {error: unknown};

export function FormEditorScreen({
  route,
}: RootScreenProps<'FormEditor'>): ReactElement {
  const {t, language} = useWording();
  const {formId} = route.params;
  const {database} = useSession();
  const companyId = useCurrentCompanyId();
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<LoadResult>();

  useEffect(() => {
    let isCurrent = true;
    findWorkingCopy(database, companyId, formId).then(
      workingCopy => {
        if (!workingCopy) {
          setResult('notFound');
        } else if (!isDefinitionSupported(workingCopy.draft.definition)) {
          setResult('unsupported');
        } else if (isCurrent) {
          dispatch(editorOpened({...workingCopy, language}));
          setResult('open');
        }
      },
      (error: unknown) => setResult({error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [database, companyId, formId, language, dispatch]);

  if (!result) {
    return <LoadingScreen />;
  }
  if (result === 'open') {
    return <FormEditor />;
  }
  return (
    <LoadingScreen>
      {typeof result === 'object' ? (
        <ErrorState error={result.error} />
      ) : (
        <EmptyState
          icon="circleAlert"
          tone="gray"
          title={t(`formBuilder.editor.${result}`)}
        />
      )}
    </LoadingScreen>
  );
}
