import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { ResultScreen } from '@/features/operator/results/ResultScreen';
import { useResultDraftStore } from '@/stores/resultDrafts';
import { setSession } from '@/stores/session';
import { createRider, createStartList, START_TIME } from '../support/factories';
import { failConnection, listRequests, respondWithError, setResponses } from '../support/fakeApi';
import {
  createLockedStage,
  createOperatorRace,
  createResultPreview,
  createStageDetail,
} from '../support/operatorFactories';
import { advanceTime, pressButton, pressControl, renderScreen, typeText } from '../support/render';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const STAGE_ROUTE = 'GET /operator/stages/stage-1';
const RACE_ROUTE = 'GET /operator/races/race-1';
const PREVIEW_ROUTE = 'POST /operator/stages/stage-1/result/preview';
const PUBLISH_ROUTE = 'PUT /operator/stages/stage-1/result';
const NOVAK = createRider({ id: 'rider-2', name: 'Jan Novák', bib: 2 });

beforeEach(() => {
  useResultDraftStore.setState({}, true);
});

function renderEntry(responses = {}) {
  return renderScreen(<ResultScreen stageId="stage-1" />, {
    [STAGE_ROUTE]: createStageDetail(),
    [RACE_ROUTE]: createOperatorRace({ isScoring: true }),
    'GET /races/race-1/start-list': createStartList(),
    [PREVIEW_ROUTE]: createResultPreview(),
    [PUBLISH_ROUTE]: undefined,
    ...responses,
  });
}

async function renderPreview(previewFields = {}, responses = {}) {
  await renderEntry({ [PREVIEW_ROUTE]: createResultPreview(previewFields), ...responses });
  await typeText('Result', '1;Marchal');
  await pressButton('Preview');
}

function renderInvalidLine(code, responses = {}) {
  return renderPreview(
    { validationErrors: [{ lineNumber: 2, text: '2;Nowak', code, placing: null, candidates: [NOVAK] }] },
    responses,
  );
}

function getLastPreviewBody() {
  return listRequests(PREVIEW_ROUTE).at(-1).body;
}

describe('entry', () => {
  it('previews the clipboard in one tap', async () => {
    getStringAsync.mockResolvedValue('1;Holm');
    await renderEntry();

    await pressButton('Paste from clipboard');

    expect(getLastPreviewBody().csv).toBe('1;Holm');
  });

  it('says so when the clipboard is empty', async () => {
    getStringAsync.mockResolvedValue('');
    await renderEntry();

    await pressButton('Paste from clipboard');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing to paste/);
  });

  it('sends tapped riders in the order of the taps', async () => {
    await renderEntry();
    await pressControl('tab', 'Tap');

    await pressControl('checkbox', /Holm/);
    await pressControl('checkbox', /Marchal/);
    await pressButton('Preview');

    expect(getLastPreviewBody().riderIds).toEqual(['rider-3', 'rider-1']);
  });

  it('names the item of a bib list that is not a bib', async () => {
    await renderEntry();
    await pressControl('tab', 'Bibs');

    await typeText('Bibs in finishing order', '11 2x');

    expect(screen.getByRole('alert')).toHaveTextContent(/“2x” doesn’t fit/);
  });

  it.each([
    ['the same operator', 'user-1', '1;Marchal'],
    ['no other account', 'user-2', ''],
  ])('shows a draft to %s', async (_description, userId, expectedText) => {
    await renderEntry();
    await typeText('Result', '1;Marchal');
    screen.unmount();

    setSession({ token: 'token-2', userId, hasPseudo: true });
    await renderEntry();

    expect(screen.getByLabelText('Result')).toHaveProp('value', expectedText);
  });
});

describe('preview', () => {
  it('blocks publishing while a line is invalid', async () => {
    await renderInvalidLine('unknown_rider');

    expect(screen.getByRole('button', { name: 'Publish the result' })).toBeDisabled();
  });

  it.each([
    ['a candidate', /Jan Novák/, { selectionId: 'rider-2' }],
    ['a dropped line', 'Drop this line', { isDropped: true }],
  ])('previews again with %s', async (_description, buttonName, expectedFix) => {
    await renderInvalidLine('unknown_rider');

    await pressButton(/Line 2/);
    await pressButton(buttonName);

    expect(getLastPreviewBody().lineFixes).toEqual([{ lineNumber: 2, ...expectedFix }]);
  });

  it('keeps a typed position when its sheet is dismissed', async () => {
    await renderPreview();
    await pressButton(/Léo Marchal/);
    await pressButton('Change the position or status');
    await typeText('Position', '37');

    fireEvent(screen.getByLabelText('Léo Marchal'), 'accessibilityEscape');
    await pressButton(/Léo Marchal/);
    await pressButton('Change the position or status');

    expect(screen.getByLabelText('Position')).toHaveDisplayValue('37');
  });

  it('clears the fixes when the text changes', async () => {
    await renderInvalidLine('unknown_rider');
    await pressButton(/Line 2/);
    await pressButton('Drop this line');

    await pressButton('Edit the entry');
    await typeText('Result', 'Title\n1;Marchal');
    await pressButton('Preview');

    expect(getLastPreviewBody().lineFixes).toEqual([]);
  });

  it('allows publishing once an abandon is unmarked', async () => {
    await renderInvalidLine('rider_abandoned', {
      'PATCH /operator/races/race-1/start-list/rider-2': () =>
        setResponses({ [PREVIEW_ROUTE]: createResultPreview() }),
    });

    await pressButton(/Line 2/);
    await pressButton('Unmark the abandon');

    expect(screen.getByRole('button', { name: 'Publish the result' })).toBeEnabled();
  });

  it('states that row order stands for positions', async () => {
    await renderPreview({ usesRowOrder: true });

    expect(screen.getByText(/the order of its lines is used/)).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  it('publishes an incomplete result as provisional', async () => {
    await renderPreview({ isComplete: false });

    await pressButton('Publish as provisional');

    expect(listRequests(PUBLISH_ROUTE)[0].body).toEqual({
      csv: '1;Marchal',
      lineFixes: [],
      isProvisional: true,
    });
  });

  it.each([
    ['Publishing', { isScoring: true }],
    ['Rankings are live', { isScoring: false }],
    ['Rankings are not updated', { isScoring: true, scoringFailedAt: START_TIME }],
  ])('reads "%s" when the race has %j', async (expectedTitle, raceFields) => {
    await renderPreview();
    await pressButton('Publish the result');

    setResponses({ [RACE_ROUTE]: createOperatorRace(raceFields) });
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it.each([
    ['is refused', respondWithError(422, 'stage_not_locked')],
    ['gets no answer', failConnection],
  ])('keeps the text when publishing %s', async (_description, responder) => {
    await renderPreview({}, { [PUBLISH_ROUTE]: responder });

    await pressButton('Publish the result');
    await pressButton('Edit the entry');

    expect(screen.getByLabelText('Result')).toHaveDisplayValue('1;Marchal');
  });

  it('deletes the draft of a published result', async () => {
    await renderPreview();
    await pressButton('Publish the result');
    screen.unmount();

    await renderEntry();

    expect(screen.getByLabelText('Result')).toHaveProp('value', '');
  });
});

describe('correction', () => {
  const CHANGE = {
    riderId: 'rider-1',
    riderName: 'Léo Marchal',
    before: { position: null, status: 'dnf' },
    after: { position: 1, status: 'finished' },
  };

  function renderCorrection(changes) {
    const stage = createLockedStage({ status: 'scored', hasResult: true });
    return renderPreview(
      { changes, stage },
      { [STAGE_ROUTE]: createStageDetail({ stage, result: { rows: [], isProvisional: false } }) },
    );
  }

  it('shows what changes', async () => {
    await renderCorrection([CHANGE]);

    expect(screen.getByLabelText('Léo Marchal, from DNF to 1')).toBeOnTheScreen();
  });

  it('shows a refusal once', async () => {
    await renderCorrection([CHANGE]);
    setResponses({ [PUBLISH_ROUTE]: respondWithError(422, 'stage_cancelled') });
    await pressButton('Publish the correction');
    await typeText('Reason', 'Jury decision');

    await pressButton('Publish');

    expect(screen.getAllByText('This stage is cancelled.', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('cannot be published without a change', async () => {
    await renderCorrection([]);

    expect(screen.getByRole('button', { name: 'Nothing changes yet' })).toBeDisabled();
  });

  it.each([
    ['is not sent without a reason', ' ', []],
    ['is sent with its reason', 'Jury decision', ['Jury decision']],
  ])('%s', async (_title, reason, expectedReasons) => {
    await renderCorrection([CHANGE]);

    await pressButton('Publish the correction');
    await typeText('Reason', reason);
    await pressButton('Publish');

    expect(listRequests(PUBLISH_ROUTE).map(({ body }) => body.reason)).toEqual(expectedReasons);
  });
});
