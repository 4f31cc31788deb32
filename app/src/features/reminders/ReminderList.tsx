import { useNavigation } from '@react-navigation/native';
import { MAX_MOOD_REMINDERS } from '@self-care/domain/records/setting';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Compass from 'lucide-react-native/icons/compass';
import Plus from 'lucide-react-native/icons/plus';
import { formatTime } from '../../clockTime';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { List, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { useSettings } from '../../useSettings';
import { type ReminderSettings, remindersOf } from './schedule';
import { usePermission } from './usePermission';
import { nameOfWeekday } from './weekdays';

function Rows({ moodReminderTimes = [], compassReminder = null }: ReminderSettings) {
  const { navigate } = useNavigation();
  const { uses24HourClock } = useServices().locale;
  const at = (localTime: string) => `at ${formatTime(localTime, uses24HourClock)}`;
  const compassDetail = compassReminder
    ? `${nameOfWeekday(compassReminder.isoWeekday)}s ${at(compassReminder.localTime)}`
    : 'Off';

  return (
    <List>
      {moodReminderTimes.map((localTime) => (
        <ListRow
          key={localTime}
          icon={Bell}
          title="Mood"
          detail={`Every day ${at(localTime)}`}
          onPress={() => navigate('MoodReminder', { localTime })}
        />
      ))}
      {moodReminderTimes.length < MAX_MOOD_REMINDERS && (
        <ListRow
          icon={Plus}
          title="Add a mood reminder"
          onPress={() => navigate('MoodReminder', {})}
        />
      )}
      <ListRow
        icon={Compass}
        title="Weekly Compass"
        detail={compassDetail}
        onPress={() => navigate('CompassReminder', { reminder: compassReminder })}
      />
    </List>
  );
}

export function ReminderList() {
  const { links } = useServices();
  const settings = useSettings().data ?? {};
  const { permission, ask } = usePermission();

  if (permission === 'denied') {
    return (
      <Notice
        icon={BellOff}
        message="Notifications are turned off for Self Care. Allow them to use reminders."
      >
        <Button label="Open phone settings" variant="link" onPress={links.openPhoneSettings} />
      </Notice>
    );
  }
  return (
    <>
      {permission === 'canAsk' && remindersOf(settings).length > 0 && (
        <Notice icon={BellOff} message="These won’t arrive on this phone until you allow them.">
          <Button label="Allow notifications" variant="link" onPress={ask} />
        </Notice>
      )}
      <Rows {...settings} />
    </>
  );
}
