import X from 'lucide-react-native/icons/x';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
};

export function SearchField(props: Props) {
  const clear = <IconButton icon={X} label="Clear search" onPress={() => props.onChangeText('')} />;
  return (
    <TextField
      {...props}
      hidesLabel
      placeholder="Search"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      action={props.value !== '' && clear}
    />
  );
}
