import { chooseTeamColor } from '../rules/teamColors.ts';
import { foldText } from '../rules/text.ts';
import type { OperatorTeam } from '../schemas/operatorRiders.ts';
import { formatTeamName } from './displayNames.ts';
import { createTeamKey, splitTeamName } from './nameWords.ts';
import type { StartLine } from './startListText.ts';
import { type CheckedRows, checkLines } from './validation.ts';

const TEAM_CODE_LENGTH = 3;

/** A stored team of the race's category. */
export interface KnownTeam extends OperatorTeam {
  isInRace: boolean;
}

/** `id` is null for a team that the import creates. The lines of one team share one object. */
export interface PlannedTeam {
  id: string | null;
  name: string;
  code: string;
  color: string;
}

export interface TeamLine extends StartLine {
  team: PlannedTeam;
}

/** A code under new sponsors in another season makes a new team, so that a past race keeps its names. */
function findKnownTeam(
  { teamName, teamCode }: StartLine,
  knownTeams: KnownTeam[],
  year: number,
): KnownTeam | undefined {
  const words = splitTeamName(teamName);
  const nameMatches = knownTeams.filter(({ name }) => createTeamKey(name) === createTeamKey(teamName));
  const codeMatches = knownTeams.filter(({ code }) => code === teamCode);
  return (
    [...nameMatches, ...codeMatches].find(({ isInRace }) => isInRace) ??
    nameMatches.find(({ code }) => teamCode === null || code === teamCode) ??
    codeMatches.find(
      ({ name, lastYear }) =>
        (lastYear ?? year) === year && splitTeamName(name).some((word) => words.includes(word)),
    )
  );
}

/** Returns the first three letters of the name, with a number in place of the last ones if they are taken. */
function createTeamCode(teamName: string, usedCodes: (string | null)[]): string {
  const letters = foldText(teamName)
    .replace(/^(team|equipe) |[^a-z0-9]/g, '')
    .toUpperCase()
    .padEnd(TEAM_CODE_LENGTH, 'X');
  let code = letters.slice(0, TEAM_CODE_LENGTH);
  for (let suffix = 2; usedCodes.includes(code); suffix += 1) {
    code = `${letters.slice(0, TEAM_CODE_LENGTH - String(suffix).length)}${suffix}`;
  }
  return code;
}

/** Returns one line per team, with a code if any of the team's lines has one. */
function listTeamLines(lines: StartLine[]): Map<string, StartLine> {
  const lineByKey = new Map<string, StartLine>();
  for (const line of lines) {
    const key = createTeamKey(line.teamName);
    if (!lineByKey.get(key)?.teamCode) lineByKey.set(key, line);
  }
  return lineByKey;
}

function planTeams(lines: StartLine[], knownTeams: KnownTeam[], year: number): Map<string, PlannedTeam> {
  const lineByKey = listTeamLines(lines);
  const teamByKey = new Map<string, PlannedTeam>();
  for (const [key, line] of lineByKey) {
    const knownTeam = findKnownTeam(line, knownTeams, year);
    if (knownTeam) teamByKey.set(key, knownTeam);
  }

  // Known teams come first, so that new ones avoid their codes and colours.
  const categoryColors = knownTeams.map(({ color }) => color);
  const pastedCodes = lines.map(({ teamCode }) => teamCode);
  for (const [key, { teamName, teamCode }] of lineByKey) {
    if (teamByKey.has(key)) continue;
    const raceTeams = [...teamByKey.values()];
    const raceColors = raceTeams.map(({ color }) => color);
    const predecessor = knownTeams.find(
      ({ code, color }) => code === teamCode && !raceColors.includes(color),
    );
    teamByKey.set(key, {
      id: null,
      name: formatTeamName(teamName),
      code: teamCode ?? createTeamCode(teamName, [...pastedCodes, ...raceTeams.map(({ code }) => code)]),
      color: predecessor?.color ?? chooseTeamColor(categoryColors, raceColors),
    });
  }
  return teamByKey;
}

/** Gives each line its team. Within a race, a team has one code and a code has one team. */
export function assignTeams(
  lines: StartLine[],
  knownTeams: KnownTeam[],
  year: number,
): CheckedRows<TeamLine> {
  const teamByKey = planTeams(lines, knownTeams, year);
  const lineByKey = listTeamLines(lines);
  return checkLines(lines, (line) => {
    const key = createTeamKey(line.teamName);
    const team = teamByKey.get(key);
    const [codeOwnerKey] = [...teamByKey].find(([, { code }]) => code === team?.code) ?? [];
    const hasOtherCode = line.teamCode !== null && line.teamCode !== lineByKey.get(key)?.teamCode;
    return !team || codeOwnerKey !== key || hasOtherCode ? 'team_code_conflict' : { ...line, team };
  });
}
