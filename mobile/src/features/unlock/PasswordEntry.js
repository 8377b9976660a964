import { useState } from 'react';
import { PasswordBox } from '../../shared/forms/PasswordBox';
import { Button } from '../../shared/ui';

// One field with one rule, on the launch path: not worth loading the form library for.
export function PasswordEntry({ error, busy, submitLabel, onSubmit }) {
  const [password, setPassword] = useState('');
  const [leftEmpty, setLeftEmpty] = useState(false);

  async function submit() {
    if (busy) return;
    setLeftEmpty(password === '');
    if (password === '') return;
    await onSubmit(password);
    setPassword('');
  }

  const problem = leftEmpty ? 'Enter your app password.' : error;
  return (
    <>
      <PasswordBox
        label="App password"
        value={password}
        onChangeText={setPassword}
        error={password === '' ? problem : null}
        autoFocus
        autoComplete="off"
        returnKeyType="go"
        blurOnSubmit={false}
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </>
  );
}
