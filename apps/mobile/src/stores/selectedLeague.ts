import { create } from 'zustand';
import { subscribeToAccountChange } from './session';

const useSelectedLeagueStore = create<{ leagueId: string | null }>(() => ({ leagueId: null }));

subscribeToAccountChange(() => selectLeague(null));

/** Sets the league that the stage screens and the token sheets open on. */
export function selectLeague(leagueId: string | null): void {
  useSelectedLeagueStore.setState({ leagueId });
}

/** Returns the one of `leagues` that was selected last, or else the first. */
export function useSelectedLeague<Item extends { id: string }>(leagues: Item[]): Item | undefined {
  const leagueId = useSelectedLeagueStore((state) => state.leagueId);
  return leagues.find(({ id }) => id === leagueId) ?? leagues[0];
}
