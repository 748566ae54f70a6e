import { createEntrant } from '../../src/import/matching.ts';
import { resolveResult } from '../../src/import/resultResolution.ts';

const TEAM_NAMES = {
  ALP: 'Team Alpina',
  PW1: 'Polder | Wind',
  FJK: 'Fjord - Kraft',
  SOL: 'Soleil, Crédit du Sud',
};
const RIDERS = [
  [1, 'Tilen', 'Kovačič', 'ALP'],
  [2, 'Lukas', 'Weiß', 'ALP'],
  [3, 'Alain', 'Morel', 'ALP'],
  [11, 'Antoine', 'Morel', 'PW1'],
  [12, 'Bram', 'van der Molen', 'PW1'],
  [13, 'Thomas', "O'Dwyer", 'PW1'],
  [21, 'Søren', 'Bjørnstad', 'FJK'],
  [22, 'Jens Erik', 'Sæther', 'FJK'],
  [31, 'Iker', 'Soto', 'SOL'],
  [32, 'Carlos', 'Vidal Ortega', 'SOL'],
];

function createTeam(code) {
  return { id: code, code, name: TEAM_NAMES[code], color: '#000000' };
}

/** Resolves `input` on stage 3 of an invented race. A rider's id is the bib as text; `abandons` maps bibs to stages. */
export function resolveInput(input, abandons = {}) {
  const riders = RIDERS.map(([bib, givenName, surname, code]) => ({
    kind: 'rider',
    id: String(bib),
    name: `${givenName} ${surname}`,
    shortName: surname,
    bib,
    team: createTeam(code),
    abandonedAtStage: abandons[bib] ?? null,
  }));
  const teams = Object.keys(TEAM_NAMES).map(createTeam);
  return resolveResult(input, {
    entrants: riders.map((rider) => createEntrant(rider, [], false)),
    teams: teams.map((team) => ({ kind: 'team', id: team.id, name: team.name, team })),
    stageNumber: 3,
    racingRiders: riders.filter(({ abandonedAtStage }) => abandonedAtStage === null),
    publishedRows: [],
  });
}

/** Returns one text per row, such as "1 #12" for bib 12 in first position, then one per error. */
export function describeResult({ rows, validationErrors }) {
  return [
    ...rows.map(({ position, status, riderId }) => `${position ?? status} #${riderId}`),
    ...validationErrors.map(({ lineNumber, code }) => `line ${lineNumber}: ${code}`),
  ];
}
