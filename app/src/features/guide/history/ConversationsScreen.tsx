import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { StyleSheet } from 'react-native';
import { formatTime } from '../../../clockTime';
import { describeDay } from '../../../dates';
import { PagedList } from '../../../PagedList';
import { useServices } from '../../../services';
import { Card } from '../../../ui/Card';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { Title } from '../../../ui/Title';
import { usePagedQuery } from '../../../useLocalQuery';
import { useToday } from '../../../useNow';
import { listConversationPage } from '../conversationStorage';

export function ConversationsScreen() {
  const { locale } = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const conversations = usePagedQuery(['conversationPages'], listConversationPage);

  return (
    <Screen isBare>
      <PagedList
        query={conversations}
        header={<Title text="Past conversations" />}
        empty={
          <EmptyState
            icon={MessagesSquare}
            title="None yet"
            message="Once you have talked with the guide, you can reread or delete it here."
          />
        }
        renderRow={(conversation) => (
          <Card
            gap={4}
            style={styles.card}
            onPress={() => navigation.navigate('Conversation', { conversation })}
          >
            <Text variant="label" color="primary">
              {describeDay(conversation.body.localDate, today)},{' '}
              {formatTime(conversation.body.localTime, locale.uses24HourClock)}
            </Text>
            <Text numberOfLines={2}>{conversation.opening}</Text>
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 12 } });
