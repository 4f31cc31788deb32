import type { MemoryItem } from '@self-care/domain/records/memoryItem';

export const KIND_NAMES: Record<MemoryItem['kind'], string> = {
  helps: 'What helps',
  value: 'What matters',
  pattern: 'A pattern',
  context: 'About your life',
};
