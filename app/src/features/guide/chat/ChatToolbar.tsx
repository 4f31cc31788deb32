import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../member';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row, Stack } from '../../../ui/Stack';
import { useColors, useIsLargeText } from '../../../ui/theme';
import { GUTTER } from '../../../ui/tokens';
import { closeConversation, type StoredConversation } from '../conversationStorage';

/** `closable` is the conversation that "New conversation" would end, if there is one. */
export function ChatToolbar({ closable }: { closable: StoredConversation | null }) {
  const { db } = useMember();
  const navigation = useNavigation();
  const { hairline } = useColors();
  const isLargeText = useIsLargeText();
  const close = useMutation({
    mutationFn: (current: StoredConversation) => closeConversation(db, current),
  });
  const memory = {
    label: 'What the guide remembers',
    onPress: () => navigation.navigate('GuideMemory'),
  };

  return (
    <Row gap={0} style={[styles.toolbar, { borderColor: hairline }]}>
      <Stack align={isLargeText ? 'end' : 'start'} fills>
        {isLargeText ? (
          <IconButton icon={Bookmark} color="primary" {...memory} />
        ) : (
          <Button variant="link" {...memory} />
        )}
      </Stack>
      <IconButton
        icon={MessagesSquare}
        color="primary"
        label="Past conversations"
        onPress={() => navigation.navigate('Conversations')}
      />
      <IconButton
        icon={SquarePen}
        color="primary"
        label="New conversation"
        disabled={!closable}
        onPress={() => closable && close.mutate(closable)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingLeft: GUTTER, paddingRight: 8, borderBottomWidth: 1 },
});
