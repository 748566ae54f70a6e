import { describe, expect, it } from 'vitest';
import { describeResult, resolveInput } from './stageState.ts';

describe('names', () => {
  it.each([
    ['Kovačič Tilen', 1],
    ['TILEN KOVACIC', 1],
    ['T. KOVACIC', 1],
    ['Kovacic', 1],
    ['Lukas WEISS', 2],
    ['Soeren Bjoernstad', 21],
    ['Jens SAETHER', 22],
    ['Iker Soto Arana', 31],
    ['Carlos Vidal', 32],
    ['Vidal Carlos Manuel', 32],
    ['Tom O’Dwyer', 13],
    ['THOMAS O DWYER', 13],
  ])('matches %s to bib %i', (name, bib) => {
    expect(describeResult(resolveInput({ csv: `position,rider\n1,${name}` }))).toEqual([`1 #${bib}`]);
  });

  it.each(['Tilen Kovacik', 'Marko Kovačič', 'M. KOVACIC', 'Tilen', 'Juan Iker Soto', 'Carlos Vidal Ruiz'])(
    'does not guess who %s is',
    (name) => {
      expect(describeResult(resolveInput({ csv: `position,rider\n1,${name}` }))).toEqual([
        'line 2: unknown_rider',
      ]);
    },
  );

  it('separates namesakes by team', () => {
    expect(describeResult(resolveInput({ csv: 'rank,rider,team\n1,A. MOREL,Alpina' }))).toEqual(['1 #3']);
  });

  it("refuses an initial that the line's team contradicts", () => {
    expect(describeResult(resolveInput({ csv: 'rank,rider,team\n1,I. SOTO,Alpina' }))).toEqual([
      'line 2: unknown_rider',
    ]);
  });
});

it.each([
  ['unknown_rider', '2,,Tilen Kovacik', ['Tilen Kovačič']],
  ['ambiguous_rider', '2,,A. MOREL', ['Alain Morel', 'Antoine Morel']],
  ['duplicate_rider', '2,,SOTO Iker', ['Iker Soto']],
  ['bib_name_mismatch', '2,1,Lukas Weiß', ['Lukas Weiß', 'Tilen Kovačič']],
  ['unknown_bib', '2,99,', []],
  ['invalid_position', '0,2,', ['Lukas Weiß']],
  ['rider_abandoned', '2,21,', ['Søren Bjørnstad']],
])('reports %s on its line, with candidates', (code, line, candidateNames) => {
  const { validationErrors } = resolveInput(
    { csv: `position,bib,rider\n1,31,Iker Soto\n${line}` },
    { 21: 2 },
  );

  expect(validationErrors).toMatchObject([
    { lineNumber: 3, code, candidates: candidateNames.map((name) => ({ name })) },
  ]);
});

describe('a team ranking', () => {
  it('leaves out a rider who has abandoned', () => {
    expect(describeResult(resolveInput({ csv: 'rang;équipe\n1;Alpina' }, { 2: 1 }))).toEqual([
      '1 #1',
      '1 #3',
    ]);
  });

  it('accepts team codes', () => {
    expect(describeResult(resolveInput({ csv: '1,SOL\n2,FJK' }))).toEqual([
      '1 #31',
      '1 #32',
      '2 #21',
      '2 #22',
    ]);
  });

  it("prefers a rider's own line to the team's", () => {
    const csv = 'rank,team,rider\n1,SOL,\n2,FJK,\nDNF,SOL,Iker Soto';

    expect(describeResult(resolveInput({ csv }))).toEqual(['1 #32', '2 #21', '2 #22', 'dnf #31']);
  });

  it.each([
    ['unknown_team', 'Nowhere Racing'],
    ['duplicate_team', 'FJK'],
  ])('reports %s', (code, team) => {
    const { validationErrors } = resolveInput({ csv: `rank,team\n1,Fjord - Kraft\n2,${team}` });

    expect(validationErrors).toMatchObject([{ lineNumber: 3, code }]);
  });
});

describe('a line fix', () => {
  it.each([
    ['chooses the rider', { selectionId: '11' }, ['1 #31', '2 #11', '3 #2']],
    ['drops the line', { isDropped: true }, ['1 #31', '2 #2']],
    [
      'sets the placing',
      { selectionId: '3', placing: { position: null, status: 'dsq' } },
      ['1 #31', 'dsq #3', '2 #2'],
    ],
  ])('%s', (_effect, fix, expected) => {
    const input = { csv: 'Iker Soto\nA. Morel\nLukas Weiß', lineFixes: [{ lineNumber: 2, ...fix }] };

    expect(describeResult(resolveInput(input))).toEqual(expected);
  });

  it('cannot choose a rider who is already listed', () => {
    const input = { bibs: [31, 99], lineFixes: [{ lineNumber: 2, selectionId: '31' }] };

    expect(describeResult(resolveInput(input))).toEqual(['1 #31', 'line 2: duplicate_rider']);
  });
});
