import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CompassIcon from 'lucide-react-native/icons/compass';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../../PagedList';
import { SyncBadge } from '../../../SyncBadge';
import { Icon } from '../../../ui/Icon';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { EmptyState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';
import { Title } from '../../../ui/Title';
import { Touchable } from '../../../ui/Touchable';
import { usePagedQuery } from '../../../useLocalQuery';
import { useToday } from '../../../useNow';
import { MiniBullseye } from '../bullseye/MiniBullseye';
import { type CompassWeek, listWeekPage } from '../snapshotStorage';
import { describeWeek } from '../week';
import { describePlaces } from './movement';
import { RecentMovement } from './RecentMovement';

function WeekRow({ week, isFirst }: { week: CompassWeek; isFirst: boolean }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View>
      {isFirst && (
        <Text variant="heading" style={styles.heading}>
          Week by week
        </Text>
      )}
      <Touchable
        onPress={() => navigation.navigate('CompassWeek', { weekStart: week.id })}
        style={styles.row}
      >
        {!isLargeText && <MiniBullseye placed={week.placed} size={60} />}
        <Stack gap={4} fills>
          <Text variant="label">{describeWeek(week.id, useToday())}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {week.body.note || describePlaces(week.placed)}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </Touchable>
      <SyncBadge record={week} />
    </View>
  );
}

export function CompassHistoryScreen() {
  const weeks = usePagedQuery(['compassWeeks'], listWeekPage);
  return (
    <Screen isBare>
      <PagedList
        query={weeks}
        header={
          <Stack gap={24}>
            <Title text="Compass history" />
            {/* It reads the same weeks, and would repeat the list's failure. */}
            {!weeks.isLoadingError && <RecentMovement />}
          </Stack>
        }
        empty={
          <EmptyState
            icon={CompassIcon}
            title="Your weeks will gather here"
            message="After a couple of check-ins, you’ll see how each value moves."
          />
        }
        renderRow={(week, previous) => <WeekRow week={week} isFirst={!previous} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 32, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 8 },
});
