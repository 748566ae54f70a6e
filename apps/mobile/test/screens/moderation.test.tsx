import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { BlockedPlayersScreen } from '@/features/moderation/BlockedPlayersScreen';
import { ReportQueueScreen } from '@/features/moderation/ReportQueueScreen';
import { OTHER_AUTHOR } from '../support/chatFactories';
import { START_TIME } from '../support/factories';
import { listRequests, respondWithError, setResponses } from '../support/fakeApi';
import { createLeague } from '../support/leagueFactories';
import { pressButton, pressControl, renderScreen } from '../support/render';

const RESOLUTION_ROUTE = 'POST /operator/reports/message-1/resolution';

function renderQueue(reportFields = {}, responses = {}) {
  const report = {
    targetId: 'message-1',
    kind: 'message',
    reportCount: 2,
    reasons: ['spam'],
    firstReportedAt: START_TIME,
    messageText: 'Buy my tips',
    player: OTHER_AUTHOR,
    league: createLeague(),
    canSuspend: true,
    ...reportFields,
  };
  return renderScreen(<ReportQueueScreen />, {
    'GET /operator/reports': { entries: [report], nextCursor: null },
    'GET /operator/suspensions': {
      entries: [{ ...OTHER_AUTHOR, suspendedAt: START_TIME }],
      nextCursor: null,
    },
    [RESOLUTION_ROUTE]: undefined,
    ...responses,
  });
}

describe('report queue', () => {
  it('shows the reported text, with the number of reports and their reasons', async () => {
    await renderQueue();

    expect(screen.getByText('Buy my tips')).toBeOnTheScreen();
    expect(screen.getByText('2 reports · Spam or scam')).toBeOnTheScreen();
  });

  it.each([
    ['dismiss', 'Dismiss', 'Dismiss report'],
    ['remove_content', 'Remove', 'Remove content'],
    ['suspend_account', 'Suspend', 'Suspend account'],
  ])('sends %s after a confirmation', async (resolution, actionLabel, confirmLabel) => {
    await renderQueue();

    await pressButton(actionLabel);
    await pressButton(confirmLabel);

    expect(listRequests(RESOLUTION_ROUTE)).toMatchObject([{ body: { resolution } }]);
  });

  it('shows a failed resolution in the dialog', async () => {
    await renderQueue({}, { [RESOLUTION_ROUTE]: respondWithError(404, 'not_found') });

    await pressButton('Dismiss');
    await pressButton('Dismiss report');

    expect(screen.getByText('This doesn’t exist, or has been removed.')).toBeOnTheScreen();
  });

  it('offers no suspension for a partner league', async () => {
    await renderQueue({ kind: 'league', player: null, canSuspend: false });

    expect(screen.queryByRole('button', { name: 'Suspend' })).toBeNull();
  });

  it('reinstates a suspended account', async () => {
    await renderQueue({}, { 'DELETE /operator/suspensions/user-2': undefined });

    await pressControl('tab', 'Suspended');
    await pressButton('Reinstate Maelle');

    expect(screen.getByText('Maelle can play again')).toBeOnTheScreen();
  });
});

describe('blocked players', () => {
  it('shows the empty state after the last player is unblocked', async () => {
    await renderScreen(<BlockedPlayersScreen />, {
      'GET /me/blocks': { entries: [OTHER_AUTHOR], nextCursor: null },
    });
    setResponses({
      'DELETE /me/blocks/user-2': undefined,
      'GET /me/blocks': { entries: [], nextCursor: null },
    });

    await pressButton('Unblock Maelle');

    expect(screen.getByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});
