import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { StageImportScreen } from '@/features/operator/imports/StageImportScreen';
import { StartListImportScreen } from '@/features/operator/imports/StartListImportScreen';
import { createRider } from '../support/factories';
import { listRequests } from '../support/fakeApi';
import { createLockedStage, createOperatorRace } from '../support/operatorFactories';
import { pressButton, pressControl, renderScreen, typeText } from '../support/render';

const RACE_ROUTE = 'GET /operator/races/race-1';
const GIRARD = createRider({ id: 'rider-9', name: 'Paul Girard' });

describe('start list import', () => {
  const PREVIEW_ROUTE = 'POST /operator/races/race-1/start-list/preview';
  const INVALID_BIB = { lineNumber: 2, text: 'x,Jan Novák,Alpes', code: 'invalid_bib' };
  const ROW = {
    lineNumber: 1,
    text: '',
    action: 'create',
    bib: 5,
    riderId: null,
    name: 'Paul Girard Roy',
    pastedName: null,
    team: GIRARD.team,
    candidates: [],
  };

  async function renderPreview(previewFields) {
    await renderScreen(<StartListImportScreen raceId="race-1" />, {
      [RACE_ROUTE]: createOperatorRace(),
      [PREVIEW_ROUTE]: {
        rows: [ROW],
        validationErrors: [],
        ignoredLines: [],
        removedRiders: [],
        nameOrder: 'given_name_first',
        ...previewFields,
      },
    });
    await typeText('Start list', '5,Paul Girard Roy,Alpes\nx,Jan Novák,Alpes');
    await pressButton('Preview');
  }

  async function chooseGirard() {
    await renderPreview({ rows: [{ ...ROW, candidates: [GIRARD] }] });
    await pressButton(/May be Paul Girard/);
    await pressControl('radio', /Paul Girard/);
  }

  it('imports a line as the known rider that the operator chose', async () => {
    await chooseGirard();

    await pressButton('Import');

    expect(listRequests('PUT /operator/races/race-1/start-list')[0].body.riderChoices).toEqual([
      { lineNumber: 1, riderId: 'rider-9' },
    ]);
  });

  it.each([
    [
      'moves a choice with its line',
      '4,Tom Walker,Alpes\n5,Paul Girard Roy,Alpes',
      [{ lineNumber: 2, riderId: 'rider-9' }],
    ],
    ['drops the choice of a rewritten line', '5,Pierre Girard,Alpes', []],
  ])('%s', async (_title, text, expectedChoices) => {
    await chooseGirard();

    await pressButton('Edit the entry');
    await typeText('Start list', text);
    await pressButton('Preview');

    expect(listRequests(PREVIEW_ROUTE).at(-1).body.riderChoices).toEqual(expectedChoices);
  });

  it('previews again with a line edited in place', async () => {
    await renderPreview({
      validationErrors: [INVALID_BIB],
    });

    await pressButton(/Unreadable bib/);
    await typeText('Text of the line', '6,Jan Novák,Alpes');
    await pressButton('Apply');

    expect(listRequests(PREVIEW_ROUTE).at(-1).body.csv).toBe('5,Paul Girard Roy,Alpes\n6,Jan Novák,Alpes');
  });

  it('keeps the edit of a line when its sheet is dismissed', async () => {
    await renderPreview({ validationErrors: [INVALID_BIB] });
    await pressButton(/Unreadable bib/);
    await typeText('Text of the line', '6,Jan');

    fireEvent(screen.getByLabelText('Fix this line'), 'accessibilityEscape');
    await pressButton(/Unreadable bib/);

    expect(screen.getByLabelText('Text of the line')).toHaveDisplayValue('6,Jan');
  });

  it('is blocked when it would remove a rider after the start', async () => {
    await renderPreview({ removedRiders: [createRider()] });

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('says so when the columns are not recognised', async () => {
    await renderPreview({
      rows: [],
      validationErrors: [{ lineNumber: 1, text: '', code: 'columns_not_found' }],
    });

    expect(screen.getByRole('heading', { name: 'Columns not recognised' })).toBeOnTheScreen();
  });
});

describe('stage import', () => {
  it('warns that a stage with a past deadline is created closed', async () => {
    await renderScreen(<StageImportScreen raceId="race-1" />, {
      [RACE_ROUTE]: createOperatorRace(),
      'POST /operator/races/race-1/stages/preview': {
        rows: [createLockedStage({ lineNumber: 1, action: 'create' })],
        validationErrors: [],
        ignoredLines: [],
      },
    });

    await typeText('Stage list', '1;13/07/2030;Mountain;152');
    await pressButton('Preview');

    expect(screen.getByText(/that stage is created closed/)).toBeOnTheScreen();
  });
});
