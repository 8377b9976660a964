import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { InputBox } from './InputBox';

export function SearchField({ label, value, onChange, ...input }) {
  const clear = <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />;
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      before={
        <View style={styles.lens}>
          <Icon name="search" />
        </View>
      }
      after={value ? clear : null}
      {...input}
    />
  );
}

const styles = StyleSheet.create({ lens: { marginLeft: space.between, marginRight: -4 } });
