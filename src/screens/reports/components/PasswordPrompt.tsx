import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CURRENT_PASSWORD_INPUT} from '../../../components/form/inputProps';
import {
  Button,
  Card,
  EmptyState,
  ScreenScrollView,
  TextField,
} from '../../../components/ui';

interface Props {
  /** The password that did not open the file, if one was tried. */
  refusedPassword: string | undefined;
  onSubmit: (password: string) => void;
}

export function PasswordPrompt({
  refusedPassword,
  onSubmit,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [password, setPassword] = useState(refusedPassword ?? '');
  return (
    <ScreenScrollView>
      <EmptyState
        icon="lock"
        tone="amber"
        title={t('reports.viewer.passwordTitle')}
        message={t('reports.viewer.passwordMessage')}
      />
      <Card gap="lg">
        <TextField
          {...CURRENT_PASSWORD_INPUT}
          autoComplete="off"
          label={t('reports.viewer.password')}
          value={password}
          onChangeText={setPassword}
          error={
            password === refusedPassword
              ? t('reports.viewer.wrongPassword')
              : undefined
          }
          enterKeyHint="go"
          onSubmitEditing={() => onSubmit(password)}
        />
        <Button
          label={t('reports.viewer.open')}
          onPress={() => onSubmit(password)}
        />
      </Card>
    </ScreenScrollView>
  );
}
