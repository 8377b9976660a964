import { useState } from 'react';
import { IconButton } from '../ui';
import { TextBox } from './Labelled';

export function PasswordBox(props) {
  const [shown, setShown] = useState(false);
  const reveal = (
    <IconButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={shown ? 'Hide what is typed' : 'Show what is typed'}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextBox
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      after={reveal}
      {...props}
    />
  );
}
