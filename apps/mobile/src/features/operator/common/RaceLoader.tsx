import { type ReactNode, useState } from 'react';
import { useOperatorRace } from '@/api/operator/races';
import { useStartList } from '@/api/races';
import type { OperatorRace, StartEntry, StartList } from '@/api/schema.generated';
import { FallbackScreen, UnavailableScreen } from '@/features/common/QueryFallback';
import { Skeleton } from '@/ui/Skeleton';

export interface LoadedRace {
  race: OperatorRace;
  startList: StartList;
}

/** Renders a screen once a race and its start list are loaded. */
export function RaceLoader({
  raceId,
  children,
}: {
  raceId: string;
  children: (data: LoadedRace) => ReactNode;
}) {
  const raceQuery = useOperatorRace(raceId);
  const startListQuery = useStartList(raceId);
  if (raceQuery.data && startListQuery.data)
    return children({ race: raceQuery.data, startList: startListQuery.data });
  return (
    <FallbackScreen query={raceQuery.data ? startListQuery : raceQuery} skeleton={<Skeleton hasTitle />} />
  );
}

export interface LoadedEntry extends LoadedRace {
  entry: StartEntry;
}

export type EntryParams = { raceId: string; riderId: string };

/** A RaceLoader for one rider of the start list. */
export function EntryLoader({
  raceId,
  riderId,
  children,
}: EntryParams & { children: (data: LoadedEntry) => ReactNode }) {
  const currentEntry = useStartList(raceId).data?.entries.find((entry) => entry.riderId === riderId);
  // The screen that removes the rider must stay mounted until it has navigated away.
  const [entry, setEntry] = useState(currentEntry);
  if (currentEntry && currentEntry !== entry) setEntry(currentEntry);
  return (
    <RaceLoader raceId={raceId}>
      {(data) => (entry ? children({ ...data, entry }) : <UnavailableScreen />)}
    </RaceLoader>
  );
}
