import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { Fragment } from 'react';
import { ListRow } from '../../../ui/List';
import type { CrisisLine } from './regions';
import { useReach } from './useReach';

export function LineRows({ lines }: { lines: CrisisLine[] }) {
  const reach = useReach();

  return lines.map(({ label, phone, textLine, hours }) => {
    const detail = `${label} · ${hours ?? 'Hours not confirmed'}`;
    return (
      <Fragment key={`${label} ${phone}`}>
        {phone !== null && (
          <ListRow
            icon={Phone}
            tone="care"
            title={`Call ${phone}`}
            detail={detail}
            onPress={() => reach.call(phone)}
          />
        )}
        {textLine && (
          <ListRow
            icon={MessageSquareText}
            tone="care"
            title={
              textLine.keyword
                ? `Text ${textLine.keyword} to ${textLine.number}`
                : `Text ${textLine.number}`
            }
            detail={detail}
            onPress={() => reach.text(textLine.number, textLine.keyword)}
          />
        )}
      </Fragment>
    );
  });
}
