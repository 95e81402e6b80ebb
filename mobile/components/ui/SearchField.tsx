import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** The label is shown as the placeholder. */
export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton icon={X} label="Clear search" size={18} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
