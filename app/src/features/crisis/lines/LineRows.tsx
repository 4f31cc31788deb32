import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { Fragment } from 'react';
import { ReachRow } from './ReachRow';
import { type CrisisLine, describeLine } from './regions';

export function LineRows({ lines }: { lines: CrisisLine[] }) {
  return lines.map((line) => {
    const { label, phone, textLine } = line;
    const detail = describeLine(line);
    return (
      <Fragment key={`${label} ${phone}`}>
        {phone !== null && (
          <ReachRow
            icon={Phone}
            title={`Call ${phone}`}
            detail={detail}
            onPress={(reach) => reach.call(phone)}
          />
        )}
        {textLine && (
          <ReachRow
            icon={MessageSquareText}
            title={
              textLine.keyword
                ? `Text ${textLine.keyword} to ${textLine.number}`
                : `Text ${textLine.number}`
            }
            detail={detail}
            onPress={(reach) => reach.text(textLine.number, textLine.keyword)}
          />
        )}
      </Fragment>
    );
  });
}
