import { countCharacters } from '@self-care/domain/text';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { useIsLargeText } from './theme';

type Props = {
  label: string;
  limit: number;
  value: string;
  onChangeText(text: string): void;
  onAdd(text: string): void;
  disabled?: boolean;
};

/** A one-line field that adds the member's own word to a set of choices. */
export function AddOwnField({ label, limit, value, onChangeText, onAdd, disabled }: Props) {
  // A placeholder cannot wrap, so at large sizes the label goes above the field.
  const hasRoomInside = !useIsLargeText();
  const text = value.trim();
  const canAdd = !disabled && text !== '' && countCharacters(text) <= limit;

  function add(): void {
    if (!canAdd) return;
    onAdd(text);
    onChangeText('');
  }

  return (
    <TextField
      label={label}
      hidesLabel={hasRoomInside}
      placeholder={hasRoomInside ? label : undefined}
      limit={limit}
      value={value}
      onChangeText={onChangeText}
      onSubmitEditing={add}
      returnKeyType="done"
      action={
        <IconButton icon={Plus} label="Add" color="primary" disabled={!canAdd} onPress={add} />
      }
    />
  );
}
