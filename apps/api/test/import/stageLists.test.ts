import { expect, it } from 'vitest';
import { parseDate, parseStageType, parseTime } from '../../src/import/stageCells.ts';
import { parseStageListText } from '../../src/import/stageListText.ts';
import { convertLocalTime } from '../../src/rules/timeZones.ts';

it.each([
  [
    'English headers',
    'number,date,type,distance_km,start_town,finish_town\n2,2030-07-06,hilly,182.5,Albi,Saint-Flour',
  ],
  [
    'French headers and a decimal comma',
    'Étape;Type;Date;Départ;Arrivée;Km\n2;Accidentée;06/07/2030;Albi;Saint-Flour;182,5',
  ],
  [
    'one route column',
    'Stage\tDate\tStart and Finish\tDistance\tType\nStage 2\tSat 6 July\tAlbi > Saint-Flour\t182.5 km\tHilly',
  ],
  ['no header', '2;06/07/30;Albi - Saint-Flour;vallonnée;182,5'],
])('reads a stage list with %s', (_form, csv) => {
  expect(parseStageListText(csv, 2030).rows.map(({ details }) => details)).toEqual([
    {
      number: 2,
      date: '2030-07-06',
      type: 'hilly',
      distanceKm: 182.5,
      startTown: 'Albi',
      finishTown: 'Saint-Flour',
    },
  ]);
});

it('reads a prologue as stage 0, a time trial', () => {
  const { rows } = parseStageListText('stage,date,type,km\nPrologue,5/7,,6.4', 2030);

  expect(rows).toMatchObject([{ details: { number: 0, type: 'time_trial' } }]);
});

it('ignores a rest day', () => {
  const parsed = parseStageListText('stage,date,type,km\n1,5/7,flat,180\n-,6/7,Repos,', 2030);

  expect(parsed).toMatchObject({ validationErrors: [], ignoredLines: [{ lineNumber: 3 }] });
});

it.each([
  ['invalid_stage_number', '2b,06/07/2030,flat,180,'],
  ['duplicate_stage_number', '1,06/07/2030,flat,180,'],
  ['invalid_date', '2,31/06/2030,flat,180,'],
  ['date_out_of_sequence', '2,05/08/2030,flat,180,'],
  ['invalid_stage_type', '2,06/07/2030,gravel,180,'],
  ['invalid_distance', '2,06/07/2030,flat,0,'],
  ['invalid_time', '2,06/07/2030,flat,180,25:00'],
  ['extra_cells', '2,06/07/2030,flat,180,5,12:00'],
])('reports %s', (code, line) => {
  const { validationErrors } = parseStageListText(
    `stage,date,type,km,time\n1,05/07/2030,flat,180,\n${line}`,
    2030,
  );

  expect(validationErrors).toMatchObject([{ lineNumber: 3, code }]);
});

it.each(['02.07.2030', '2-7-30', 'mar. 2 juil.', 'mardi 2 juillet 2030', 'July 2nd, 2030'])(
  'reads the date %s',
  (cell) => {
    expect(parseDate(cell, 2030)).toBe('2030-07-02');
  },
);

it.each([
  ['Plat', 'flat'],
  ['Medium mountain', 'hilly'],
  ['Montagne', 'mountain'],
  ['ITT', 'time_trial'],
  ['Contre-la-montre par équipes', 'team_time_trial'],
  ['team_time_trial', 'team_time_trial'],
])('reads the type %s as %s', (cell, type) => {
  expect(parseStageType(cell)).toBe(type);
});

it.each([
  ['13h05', '13:05'],
  ['9h', '09:00'],
  ['12:30 pm', '12:30'],
])('reads the time %s as %s', (cell, time) => {
  expect(parseTime(cell)).toBe(time);
});

it.each([
  ['2030-03-30', '12:00', 'Europe/Paris', '2030-03-30T11:00:00.000Z'],
  ['2030-03-31', '01:30', 'Europe/Paris', '2030-03-31T00:30:00.000Z'],
  ['2030-03-31', '12:00', 'Europe/Paris', '2030-03-31T10:00:00.000Z'],
  ['2030-01-20', '10:00', 'Australia/Adelaide', '2030-01-19T23:30:00.000Z'],
  ['2030-09-13', '11:00', 'America/Toronto', '2030-09-13T15:00:00.000Z'],
  ['2030-09-13', '11:00', 'UTC', '2030-09-13T11:00:00.000Z'],
])('converts %s %s in %s to %s', (date, time, timeZone, expected) => {
  expect(convertLocalTime(date, time, timeZone).toISOString()).toBe(expected);
});
