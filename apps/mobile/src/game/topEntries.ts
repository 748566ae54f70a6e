const TOP_ENTRY_COUNT = 5;

/** Shortens a sorted list to its first entries and the player's own. */
export function selectTopAndOwn<Entry>(entries: Entry[], isOwn: (entry: Entry) => boolean): Entry[] {
  return entries.filter((entry, index) => index < TOP_ENTRY_COUNT || isOwn(entry));
}
