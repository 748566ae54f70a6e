import { describe, expect, it } from '@jest/globals';
import { formatLocalDate, formatLocalTime, formatUtcOffset, parseLocalDate } from '@/game/localTime';
import { isDistance, isStageNumber } from '@/game/operator/fields';
import { createShiftFixes, listResultLines, mergeLineFixes } from '@/game/operator/lineFixes';
import { replaceLine } from '@/game/operator/pastedText';
import { planPublication } from '@/game/operator/publication';
import { EMPTY_DRAFT, formatResultTable, parseDraft, toggleListItem } from '@/game/operator/resultDraft';
import {
  findCurrentStageNumber,
  getStageState,
  proposeStageValues,
  shiftDeadline,
} from '@/game/operator/stages';
import { createRider, createStartList, START_TIME } from '../support/factories';
import { createLockedStage, createResultRow } from '../support/operatorFactories';

const RIDER_ID = '6f1c1f0e-8a3b-4c55-9d2e-0b7a5e3c9f11';

function createPlacing(position) {
  return { position, status: position === null ? 'dsq' : 'finished' };
}

describe('a typed list', () => {
  const parseList = (text) => parseDraft({ ...EMPTY_DRAFT, mode: 'list', list: { text, lineFixes: [] } });

  it('is read as bibs, whatever separates them', () => {
    expect(parseList(' 11, 1;157\n24 ').input.bibs).toEqual([11, 1, 157, 24]);
  });

  it('is read as rider ids when it starts with one', () => {
    expect(parseList(RIDER_ID).input.riderIds).toEqual([RIDER_ID]);
  });

  it.each(['2x', '0', '1000', '1.5', RIDER_ID])('rejects %s among bibs', (item) => {
    expect(parseList(`11 ${item}`)).toEqual({ status: 'invalidItem', item });
  });

  it('rejects more than 1,000 items', () => {
    expect(parseList('1 '.repeat(1001)).status).toBe('tooLong');
  });

  it('closes the gap when an item is toggled off', () => {
    expect(toggleListItem('a b c', 'b')).toBe('a c');
  });
});

describe('line fixes', () => {
  /** Returns the new position of each shifted line, by line number, among five finishers and a DSQ on line 6. */
  function listShiftedPositions(lineNumber, newPosition) {
    const lines = [1, 2, 3, 4, 5, null].map((position, index) => ({
      lineNumber: index + 1,
      placing: createPlacing(position),
    }));
    const fixes = createShiftFixes(lines, lines[lineNumber - 1], createPlacing(newPosition));
    return Object.fromEntries(fixes.map((fix) => [fix.lineNumber, fix.placing.position]));
  }

  it('promotes the riders whom a relegated rider falls behind', () => {
    expect(listShiftedPositions(2, 4)).toEqual({ 3: 2, 4: 3 });
  });

  it('demotes the riders whom a promoted rider passes', () => {
    expect(listShiftedPositions(4, 2)).toEqual({ 2: 3, 3: 4 });
  });

  it('promotes every rider behind a disqualified one', () => {
    expect(listShiftedPositions(3, null)).toEqual({ 4: 3, 5: 4 });
  });

  it('demotes every rider behind a reinstated one', () => {
    expect(listShiftedPositions(6, 4)).toEqual({ 4: 5, 5: 6 });
  });

  it('keeps the chosen rider when the same line gets a position', () => {
    const fixes = [
      { lineNumber: 2, selectionId: 'rider-1' },
      { lineNumber: 2, placing: createPlacing(7) },
    ];

    expect(mergeLineFixes(fixes)).toEqual([
      { lineNumber: 2, selectionId: 'rider-1', placing: { position: 7, status: 'finished' } },
    ]);
  });

  it('names a line after its team when several riders share it', () => {
    const rows = [createResultRow(), createResultRow({ rider: createRider({ id: 'rider-2' }) })];

    expect(listResultLines({ rows, validationErrors: [] })).toMatchObject([{ name: 'Alpes Cycles' }]);
  });
});

describe('pasted text', () => {
  it('keeps the line numbers when a line is dropped', () => {
    expect(replaceLine('a\r\nb\r\nc', 2, '')).toBe('a\n\nc');
  });

  it('keeps the line numbers when an edit contains a line break', () => {
    expect(replaceLine('a\nb', 1, 'x\ny')).toBe('x y\nb');
  });

  it('writes a published result with its non-finishers', () => {
    const rows = [
      { riderId: 'rider-3', ...createPlacing(1) },
      { riderId: 'rider-1', ...createPlacing(null) },
    ];

    expect(formatResultTable({ rows }, createStartList().entries)).toBe(
      'position;bib;rider\n1;11;Søren Holm\nDSQ;1;Léo Marchal',
    );
  });
});

describe('publication', () => {
  const CHANGE = { before: createPlacing(1), after: createPlacing(2) };

  it.each([
    ['a first result', 'publish', null, null],
    ['the same final result', 'unchanged', { isProvisional: false }, []],
    ['a different final result', 'correct', { isProvisional: false }, [CHANGE]],
    ['the confirmation of a provisional result', 'publish', { isProvisional: true }, []],
    ['the completion of a provisional result', 'publish', { isProvisional: true }, [CHANGE]],
  ])('treats %s as %s', (_description, expectedAction, publishedResult, changes) => {
    expect(planPublication({ isComplete: true, changes }, publishedResult, false).action).toBe(
      expectedAction,
    );
  });
});

describe('stages', () => {
  it.each([
    ['open', { status: 'open', deadline: '2030-07-13T09:00:01.000Z' }],
    ['awaitingResult', { status: 'open', deadline: START_TIME }],
    ['scoring', { hasResult: true }],
    ['provisional', { hasResult: true, status: 'scored', isProvisional: true }],
    ['scored', { hasResult: true, status: 'scored' }],
    ['cancelled', { status: 'cancelled' }],
  ])('recognises the state %s', (expectedState, fields) => {
    expect(getStageState(createLockedStage(fields), Date.parse(START_TIME))).toBe(expectedState);
  });

  it('skips published and cancelled stages to find the current one', () => {
    const stages = [{ hasResult: true }, { status: 'cancelled' }, {}, {}].map((fields, index) =>
      createLockedStage({ number: index + 1, ...fields }),
    );

    expect(findCurrentStageNumber(stages)).toBe(3);
  });

  it('proposes the next number and day for a new stage', () => {
    expect(proposeStageValues(createLockedStage({ number: 4, date: '2030-07-31' }), 0)).toMatchObject({
      number: '5',
      date: '2030-08-01',
    });
  });

  it('keeps the closing time when the date moves', () => {
    const values = { date: '2030-03-30', deadline: parseLocalDate('2030-03-30', '13:05').toISOString() };

    const deadline = new Date(shiftDeadline(values, '2030-04-01'));

    expect([formatLocalDate(deadline), formatLocalTime(deadline)]).toEqual(['2030-04-01', '13:05']);
  });

  it.each([
    [120, 'UTC+2'],
    [0, 'UTC'],
    [-210, 'UTC−3:30'],
  ])('writes an offset of %i minutes as %s', (offsetMinutes, expectedText) => {
    expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
  });

  it.each(['', '0', '1001', '12 km'])('rejects the distance "%s"', (text) => {
    expect(isDistance(text)).toBe(false);
  });

  it('accepts 0 as the number of a prologue', () => {
    expect(isStageNumber('0')).toBe(true);
  });
});
