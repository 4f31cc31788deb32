import type { Additions, PlannedRecord } from './plan';

function deletedIdsOf(records: PlannedRecord[]): {
  conversations: Set<string>;
  linked: Set<string>;
} {
  const ids = { conversations: new Set<string>(), linked: new Set<string>() };
  for (const { collection, id, body, offer } of records) {
    if (offer !== 'bringBack') continue;
    if (collection === 'conversations') ids.conversations.add(id);
    if (collection === 'mood_entries' && body.vaultEntryId) ids.linked.add(body.vaultEntryId);
  }
  return ids;
}

/** What belongs to a deleted mood or conversation comes only with it, though it was never here. */
export function followDeletions({ records, entries }: Additions): Additions {
  const { conversations, linked } = deletedIdsOf(records);
  return {
    records: records.map((record) => {
      const follows =
        record.collection === 'messages' && conversations.has(record.body.conversationId);
      return follows ? { ...record, offer: 'bringBack' } : record;
    }),
    entries: entries.map((entry) => {
      const follows = entry.offer === null && linked.has(entry.id);
      return follows ? { ...entry, offer: 'bringBack' } : entry;
    }),
  };
}
