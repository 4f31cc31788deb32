import { MAX_VALUE_LENGTH, MAX_VALUES } from '@self-care/domain/records/value';
import { useState } from 'react';
import { WordPicker } from '../../ui/WordPicker';
import { COMMON_VALUES } from './values/commonValues';

export function ValuePicker({
  chosen,
  onChange,
}: {
  chosen: string[];
  onChange(labels: string[]): void;
}) {
  const [typed, setTyped] = useState('');
  return (
    <WordPicker
      suggestions={COMMON_VALUES}
      chosen={chosen}
      onChange={onChange}
      most={MAX_VALUES}
      own={{
        label: 'A value of your own',
        limit: MAX_VALUE_LENGTH,
        value: typed,
        onChangeText: setTyped,
      }}
    />
  );
}
