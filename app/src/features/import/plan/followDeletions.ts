import type { Additions, PlannedRecord } from './plan';

type DeletedIds = Record<'conversations' | 'linkedEntries' | 'lessons', Set<string>>;

function deletedIdsOf(records: PlannedRecord[]): DeletedIds {
  const ids: DeletedIds = {
    conversations: new Set(),
    linkedEntries: new Set(),
    lessons: new Set(),
  };
  for (const { collection, id, body, offer } of records) {
    if (offer !== 'bringBack') continue;
    if (collection === 'conversations') ids.conversations.add(id);
    if (collection === 'mood_entries' && body.vaultEntryId)
      ids.linkedEntries.add(body.vaultEntryId);
    if (collection === 'lesson_progress') ids.lessons.add(body.lessonId);
  }
  return ids;
}

/** What belongs to a deleted mood, lesson or conversation comes only with it, though it was never here. */
export function followDeletions({ records, entries, values, places }: Additions): Additions {
  const { conversations, linkedEntries, lessons } = deletedIdsOf(records);
  return {
    records: records.map((record) => {
      const follows =
        record.collection === 'messages' && conversations.has(record.body.conversationId);
      return follows ? { ...record, offer: 'bringBack' } : record;
    }),
    entries: entries.map((entry) => {
      const follows = entry.offer === null && linkedEntries.has(entry.id);
      return follows ? { ...entry, offer: 'bringBack' } : entry;
    }),
    places: places.map((place) =>
      lessons.has(place.lessonId) ? { ...place, offer: 'bringBack' } : place,
    ),
    values,
  };
}
