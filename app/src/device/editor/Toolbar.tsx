import { type EditorBridge, useBridgeState } from '@10play/tentap-editor';
import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Redo from 'lucide-react-native/icons/redo-2';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Underline from 'lucide-react-native/icons/underline';
import Undo from 'lucide-react-native/icons/undo-2';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { useColors } from '../../ui/theme';
import { MIN_TARGET, radius } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const HEADING_LEVELS = [1, 2, 3, 4, 5, 6] as const;

type Format = [label: string, icon: LucideIcon, isOn: boolean, toggle: () => void];

export function Toolbar({ editor }: { editor: EditorBridge }) {
  const colors = useColors();
  const state = useBridgeState(editor);
  // All headings look alike, and an imported one turns off only at its own level.
  const level = HEADING_LEVELS.find((each) => each === state.headingLevel);

  const formats: Format[] = [
    ['Bold', Bold, state.isBoldActive, editor.toggleBold],
    ['Italic', Italic, state.isItalicActive, editor.toggleItalic],
    ['Heading', Heading, level !== undefined, () => editor.toggleHeading(level ?? 2)],
    ['Bulleted list', List, state.isBulletListActive, editor.toggleBulletList],
    ['Numbered list', ListOrdered, state.isOrderedListActive, editor.toggleOrderedList],
    ['Quote', TextQuote, state.isBlockquoteActive, editor.toggleBlockquote],
    ['Underline', Underline, state.isUnderlineActive, editor.toggleUnderline],
    ['Strikethrough', Strikethrough, state.isStrikeActive, editor.toggleStrike],
  ];

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { backgroundColor: colors.background, borderColor: colors.hairline }]}
      contentContainerStyle={styles.buttons}
    >
      <IconButton icon={Undo} label="Undo" disabled={!state.canUndo} onPress={editor.undo} />
      {formats.map(([label, icon, isOn = false, toggle]) => (
        <Touchable
          key={label}
          role="checkbox"
          aria-label={label}
          aria-checked={isOn}
          onPress={toggle}
          style={[styles.format, isOn && { backgroundColor: colors.primary }]}
        >
          <Icon icon={icon} size={20} color={isOn ? 'onFill' : 'text'} />
        </Touchable>
      ))}
      <IconButton icon={Redo} label="Redo" disabled={!state.canRedo} onPress={editor.redo} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1 },
  buttons: { gap: 2, paddingHorizontal: 8, paddingVertical: 4 },
  format: {
    width: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
