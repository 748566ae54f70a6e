import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeResult, resolveInput } from './stageState.ts';

function readFixture(fileName) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8');
}

function describeText(csv) {
  return describeResult(resolveInput({ csv }));
}

it.each([
  ['linked-table.md', ['1 #12', '2 #1', 'dnf #21']],
  ['organiser-names.csv', ['1 #1', '2 #31', '3 #12']],
  ['team-ranking.csv', ['1 #21', '1 #22', '2 #31', '2 #32']],
  ['headerless-initials.tsv', ['1 #12', '2 #1', '3 #21']],
  ['article.txt', ['1 #1', '2 #12', '7 #31', '41 #2']],
  ['pool-export.csv', ['1 #1', '2 #12', '3 #31']],
  ['other-edition.tsv', ['2 #1', 'line 2: bib_name_mismatch', 'line 4: bib_name_mismatch']],
])('reads %s', (fileName, expected) => {
  expect(describeText(readFixture(fileName))).toEqual(expected);
});

it.each([
  ['commas', 'position,bib\n1,31\n2,2'],
  ['semicolons and French headers', 'Dossard;RANG;Écart\n31;1;0,0\n2;2;1,5'],
  ['tabs', 'Pos.\tRider\n1\tIker Soto\n2\tLukas Weiß'],
  ['a BOM, CRLF and empty lines', '\uFEFFposition,bib\r\n\r\n1,31\r\n,\r\n2,2\r\n'],
  ['no-break spaces', '1,\u00A0Iker\u00A0Soto\n2\u202F,Lukas Weiß'],
  ['a title with a comma above the header', 'Stage 3, Pau\nrank;bib\n1;31\n2;2'],
  ['a repeated header', 'rank;bib\n1;31\nrank;bib\n2;2'],
  ['positions and bibs without a header', '1,31\n2,2'],
  ['bibs alone', '31\n2'],
  ['bibs and names without a header', '31,Iker Soto\n2,Lukas Weiß'],
  ['the position after the name', 'Iker Soto,1\nLukas Weiß,2'],
  ['French ordinals', '1er Iker Soto\n2e Lukas Weiß à 12"'],
  [
    'rank, bib, name and team between spaces',
    '1 31 Iker Soto Soleil Crédit du Sud 4:10:02\n2 2 Lukas Weiß Team Alpina +4',
  ],
  ['two name columns', 'Place;Nom;Prénom\n1;SOTO;Iker\n2;WEISS;Lukas'],
  ['two name columns without a header', '1,Iker,Soto\n2,Lukas,Weiß'],
  ['an unbalanced quote', 'rank,bib,note\n1,31,"photo finish\n2,2,'],
])('reads a result with %s', (_form, csv) => {
  expect(describeText(csv)).toEqual(['1 #31', '2 #2']);
});

describe('non-finishers', () => {
  it.each([
    ['DNF', 'dnf'],
    ['dns', 'dns'],
    ['OTL', 'otl'],
    ['DSQ', 'dsq'],
    ['AB', 'dnf'],
    ['NP', 'dns'],
    ['HD', 'otl'],
  ])('reads %s as %s', (cell, status) => {
    expect(describeText(`position,bib\n1,31\n${cell},2`)).toEqual(['1 #31', `${status} #2`]);
  });

  it.each([
    ['in a status column', 'rank,rider,status\n1,Iker Soto,\n,Lukas Weiß,DNF'],
    ['after the name', 'Iker Soto\nLukas Weiß (DNF)'],
    ['as a heading', 'Iker Soto\nAbandons :\nLukas Weiß'],
  ])('reads a status %s', (_form, csv) => {
    expect(describeText(csv)).toEqual(['1 #31', 'dnf #2']);
  });
});

describe('row order', () => {
  it('is stated when the text has no positions', () => {
    expect(resolveInput({ csv: readFixture('pool-export.csv') }).usesRowOrder).toBe(true);
  });

  it.each([
    'Note: Soto was fined',
    "Peloton at 2'15",
    '(photo finish)',
    'The jury met after the finish, and changed nothing',
  ])('gives no position to the note "%s"', (note) => {
    expect(describeText(`Iker Soto\n${note}\nLukas Weiß`)).toEqual(['1 #31', '2 #2']);
  });

  it.each(['Remi Inconnu', 'Remi inconnu', '- Remi Inconnu'])(
    'keeps the position of the unknown "%s"',
    (name) => {
      expect(describeText(`Iker Soto\n${name}\nLukas Weiß`)).toEqual([
        '1 #31',
        '3 #2',
        'line 2: unknown_rider',
      ]);
    },
  );
});

it('lists a note between ranked rows as ignored', () => {
  const { ignoredLines } = resolveInput({ csv: 'rank,rider\n1,Iker Soto\nSame time for all\n2,Lukas Weiß' });

  expect(ignoredLines).toEqual([{ lineNumber: 3, text: 'Same time for all' }]);
});

it('counts empty lines and line breaks inside a cell in line numbers', () => {
  expect(describeText('\nrank,bib,note\n1,31,"two\nlines"\n\n2,99,')).toEqual([
    '1 #31',
    'line 6: unknown_bib',
  ]);
});

it.each([
  ['positions', '1,Remi Inconnu\n2,Paul Absent'],
  ['teams of this race', '1,Léa Roux,Team Alpina\n2,Eva Lindner,Fjord - Kraft'],
])("reports every name of another race's result that has %s", (_columns, csv) => {
  expect(describeText(csv)).toEqual(['line 1: unknown_rider', 'line 2: unknown_rider']);
});

it('keeps the positions of an extract under the header "#"', () => {
  expect(describeText('#;Name\n4;Iker Soto\n5;Lukas Weiß')).toEqual(['4 #31', '5 #2']);
});

it('reports a row that has another separator', () => {
  expect(describeText('rank,rider\n1,Iker Soto\n2;Lukas Weiß\n3,Alain Morel')).toEqual([
    '1 #31',
    '3 #3',
    'line 3: unknown_rider',
  ]);
});

it.each([
  ['', 'no_rows'],
  ['position,bib', 'no_rows'],
  ['Nothing to see here', 'columns_not_found'],
])('refuses the text "%s" with %s', (csv, code) => {
  expect(describeText(csv)).toEqual([`line 1: ${code}`]);
});

it('refuses more than 1,000 rows', () => {
  expect(() => describeText(`position,bib${'\n1,1'.repeat(1001)}`)).toThrow(
    'csv has 1001 rows; the limit is 1000',
  );
});

it('never lists a rider twice, whatever the text', () => {
  const fragment = fc.constantFrom(
    '1',
    '31',
    'Soto',
    'Team Alpina',
    'DNF',
    'bib',
    'rank',
    ',',
    '|',
    '"',
    ' ',
    '\n',
  );
  fc.assert(
    fc.property(fc.array(fragment, { size: 'medium' }), (fragments) => {
      const riderIds = resolveInput({ csv: fragments.join('') }).rows.map(({ riderId }) => riderId);
      expect(riderIds).toEqual([...new Set(riderIds)]);
    }),
    { seed: 1 },
  );
});
