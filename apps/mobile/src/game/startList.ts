import type { Contender, FormGuide, Selection, StartEntry, StartList, Team } from '@/api/schema.generated';
import { splitSearchWords } from './search';

export interface RiderOption {
  kind: 'rider';
  selection: Selection;
  nationality: string | null;
  searchText: string;
  /** Set on the shortlist's copy of a rider. */
  contender?: Contender;
}

export interface TeamOption {
  kind: 'team';
  selection: Selection;
  riders: RiderOption[];
}

export type StartListItem = RiderOption | TeamOption | { kind: 'header'; team: Team };
export type PickerItem = StartListItem | { kind: 'shortlistHeader'; stageType: FormGuide['stageType'] };

function createRiderOption(
  { riderId, name, surname, bib, abandonedAtStage, nationality }: StartEntry,
  team: Team,
): RiderOption {
  return {
    kind: 'rider',
    selection: { kind: 'rider', id: riderId, name, shortName: surname, bib, team, abandonedAtStage },
    nationality,
    searchText: splitSearchWords(`${name} ${team.name} ${team.code}`).join(' '),
  };
}

/** Groups a start list by team, and prepares the text that a search reads. */
export function groupByTeam({ teams, entries }: StartList): TeamOption[] {
  return teams.map((team) => {
    const teamEntries = entries.filter(({ teamId }) => teamId === team.id);
    const abandonStages = teamEntries.flatMap((entry) => entry.abandonedAtStage ?? []);
    const abandonedAtStage = abandonStages.length === teamEntries.length ? Math.max(...abandonStages) : null;
    return {
      kind: 'team',
      selection: {
        kind: 'team',
        id: team.id,
        name: team.name,
        shortName: team.name,
        bib: null,
        team,
        abandonedAtStage,
      },
      riders: teamEntries.map((entry) => createRiderOption(entry, team)),
    };
  });
}

/** Returns the rows for `query`, each word of which must be a rider's bib or part of the name or team. */
export function searchStartList(
  teams: TeamOption[],
  kind: Selection['kind'],
  query: string,
): StartListItem[] {
  const words = splitSearchWords(query);
  return teams.flatMap((team): StartListItem[] => {
    const riders = team.riders.filter(({ selection, searchText }) =>
      words.every((word) => word === String(selection.bib) || searchText.includes(word)),
    );
    if (riders.length === 0) return [];
    return kind === 'team' ? [team] : [{ kind: 'header', team: team.selection.team }, ...riders];
  });
}

/** Returns the rows that go above the teams: none until a rider has a good result on the stage type. */
export function listShortlistItems(teams: TeamOption[], { stageType, shortlist }: FormGuide): PickerItem[] {
  const riders = teams.flatMap((team) => team.riders);
  const options = shortlist.flatMap((contender) => {
    const rider = riders.find(({ selection }) => selection.id === contender.riderId);
    return rider ? { ...rider, contender } : [];
  });
  return options.length === 0 ? [] : [{ kind: 'shortlistHeader', stageType }, ...options];
}

export function getItemKey(item: PickerItem): string {
  if (item.kind === 'shortlistHeader') return item.kind;
  if (item.kind === 'header') return `header:${item.team.id}`;
  return item.kind === 'rider' && item.contender ? `shortlist:${item.selection.id}` : item.selection.id;
}
