import type { ValidationCode } from '../schemas/imports.ts';
import type { Selection } from '../schemas/startLists.ts';
import { matchRiders, matchTeams, type Participants, suggestSelections } from './matching.ts';
import type { ResultLine } from './resultText.ts';
import { parseBib } from './riderCells.ts';

export interface Rejection {
  code: ValidationCode;
  candidates: Selection[];
}

function requireSingleMatch(
  matches: Selection[],
  kind: Selection['kind'],
  listSuggestions: () => Selection[],
): Selection | Rejection {
  const [match, ...otherMatches] = matches;
  if (!match) return { code: `unknown_${kind}`, candidates: listSuggestions() };
  return otherMatches.length === 0 ? match : { code: `ambiguous_${kind}`, candidates: matches };
}

function identifyRider(
  { bib = '', name = '', team = '' }: ResultLine,
  { entrants, teams }: Participants,
): Selection | Rejection {
  const teamMatches = matchTeams(team, teams);
  const teamId = teamMatches.length === 1 ? teamMatches[0]?.id : undefined;
  const { riders: namedRiders, isExact } = matchRiders(name, entrants);

  function listSuggestions(): Selection[] {
    if (namedRiders.length > 0) return namedRiders;
    return suggestSelections(
      name,
      entrants.map(({ rider }) => rider),
      teamId,
    );
  }

  if (bib) {
    const bibRider = entrants.find(
      ({ rider, isWithdrawn }) => !isWithdrawn && rider.bib === parseBib(bib),
    )?.rider;
    if (bibRider && (!name || namedRiders.includes(bibRider))) return bibRider;
    const candidates = [...new Set([...listSuggestions(), ...(bibRider ? [bibRider] : [])])];
    return { code: bibRider || namedRiders.length > 0 ? 'bib_name_mismatch' : 'unknown_bib', candidates };
  }

  // The team separates namesakes, and rules out a partial match in another team.
  const teamRiders = namedRiders.filter((rider) => teamId === undefined || rider.team.id === teamId);
  return requireSingleMatch(
    isExact && teamRiders.length === 0 ? namedRiders : teamRiders,
    'rider',
    listSuggestions,
  );
}

/** Returns the one rider or team that `line` stands for, or why there is none. It never guesses. */
export function identifyLine(
  line: ResultLine,
  isTeamRanking: boolean,
  participants: Participants,
): Selection | Rejection {
  const { entrants, teams } = participants;
  if (line.selectionId) {
    const selection = [...entrants.map(({ rider }) => rider), ...teams].find(
      ({ id }) => id === line.selectionId,
    );
    return selection ?? { code: 'unknown_rider', candidates: [] };
  }
  const { bib, name, team = '' } = line;
  if (!isTeamRanking || bib || name) return identifyRider(line, participants);
  return requireSingleMatch(matchTeams(team, teams), 'team', () => suggestSelections(team, teams));
}
