import type { Context } from '../../src/dependencies.ts';
import type { ReactionEmoji, ReportReason } from '../../src/rules/chat.ts';
import { addMilliseconds, MINUTE_MS } from '../../src/rules/time.ts';
import { markMessagesRead } from '../../src/services/chat/history.ts';
import { deleteMessage, toggleReaction } from '../../src/services/chat/messageActions.ts';
import { sendMessage } from '../../src/services/chat/sending.ts';
import { createReport } from '../../src/services/moderation/reports.ts';
import type { Player } from '../../src/services/sessions.ts';
import { getItem } from '../random.ts';
import { getDemoLeague, LEAGUE_NAMES } from './leagues.ts';
import type { DemoEvent, DemoSeason } from './season.ts';

const MESSAGE_INTERVAL_MS = 2 * MINUTE_MS;

interface LineOptions {
  reactions?: [ReactionEmoji, ...Player[]][];
  isDeleted?: boolean;
  reports?: [Player, ReportReason][];
}

type Line = [author: Player, text: string, options?: LineOptions];

async function postLine(
  context: Context,
  leagueName: string,
  [author, text, options = {}]: Line,
): Promise<void> {
  const { db } = context;
  const { id: leagueId } = await getDemoLeague(context, leagueName);
  const { id: messageId, sequenceNumber } = await sendMessage(context, author.playerKey, { leagueId, text });
  await markMessagesRead(db, author.playerKey, leagueId, sequenceNumber);
  for (const [emoji, ...players] of options.reactions ?? []) {
    for (const { id } of players) await toggleReaction(db, id, { messageId, emoji });
  }
  for (const [reporter, reason] of options.reports ?? []) {
    await createReport(context, reporter.id, { kind: 'message', targetId: messageId, reason });
  }
  if (options.isDeleted) await deleteMessage(db, author.playerKey, messageId);
}

function listConversationEvents(leagueName: string, startTime: Date, lines: Line[]): DemoEvent[] {
  return lines.map((line, index) => ({
    time: addMilliseconds(startTime, index * MESSAGE_INTERVAL_MS),
    run: (context) => postLine(context, leagueName, line),
  }));
}

function getStageDeadline({ races }: DemoSeason, stageNumber: number): Date {
  return getItem(races.grandTour.stages, stageNumber - 1).deadline;
}

function getRecentTime({ now }: DemoSeason, minutesAgo: number): Date {
  return addMilliseconds(now, -minutesAgo * MINUTE_MS);
}

function listFriendsEvents(season: DemoSeason): DemoEvent[] {
  const { player, owner } = season.logins;
  const theo = getItem(season.players, 4);
  const camille = getItem(season.players, 5);
  const gruppetto = getItem(season.players, 6);
  const ines = getItem(season.players, 7);
  return [
    ...listConversationEvents(LEAGUE_NAMES.friends, getStageDeadline(season, 1), [
      [
        owner,
        'Here we go! Same rule as last year: whoever finishes last buys the croissants.',
        { reactions: [['🚴', player, theo, ines]] },
      ],
      [gruppetto, 'I have already opened an account at the bakery.', { reactions: [['😂', owner, camille]] }],
      [player, 'Three weeks of pretending to work. Good luck, all.'],
    ]),
    ...listConversationEvents(LEAGUE_NAMES.friends, getStageDeadline(season, 4), [
      [theo, 'A malus on day four, Camille? Really?'],
      [camille, 'Attack early, attack often.', { reactions: [['🔥', owner, player, gruppetto]] }],
    ]),
    ...listConversationEvents(LEAGUE_NAMES.friends, getStageDeadline(season, 8), [
      [ines, 'Is anyone keeping the joker for the last week?'],
      [gruppetto, 'I would need about nine of them.', { reactions: [['😂', ines, theo, player]] }],
      [owner, 'Keep it for a breakaway day. Nobody ever gets those right.', { reactions: [['👍', ines]] }],
    ]),
    ...listConversationEvents(LEAGUE_NAMES.friends, getStageDeadline(season, 11), [
      [
        gruppetto,
        'Crosswinds and my sprinter is in the second group. Again.',
        {
          reactions: [
            ['😂', player, owner, theo, camille],
            ['😮', ines],
          ],
        },
      ],
      [theo, 'Wrong chat, sorry', { isDeleted: true }],
    ]),
    ...listConversationEvents(LEAGUE_NAMES.friends, getRecentTime(season, 14), [
      [player, 'I saw that malus, Maelle. See you in the mountains.'],
      [owner, 'Nothing personal 😇'],
      [
        owner,
        'Watch the last kilometre https://example.org/last-kilometre',
        { reactions: [['🔥', theo, camille]] },
      ],
    ]),
  ];
}

function listClubEvents(season: DemoSeason): DemoEvent[] {
  const { player } = season.logins;
  const clubOwner = getItem(season.players, 21);
  const member = getItem(season.players, 23);
  return listConversationEvents(LEAGUE_NAMES.club, getRecentTime(season, 25), [
    [
      clubOwner,
      'Sunday: 8:30 at the café, 70 km, home in time for the stage.',
      { reactions: [['👍', player, member]] },
    ],
    [member, 'Is that a real 70 or your usual 70?'],
    [player, 'Bringing food for 110.', { reactions: [['😂', clubOwner, member]] }],
  ]);
}

function listBrandEvents(season: DemoSeason): DemoEvent[] {
  const { manager, owner, player } = season.logins;
  const fan = getItem(season.players, 27);
  const spammer = getItem(season.players, 51);
  return [
    ...listConversationEvents(LEAGUE_NAMES.brand, getStageDeadline(season, 11), [
      [
        manager,
        'Halfway! Our head mechanic is in the top ten and will not stop talking about it.',
        { reactions: [['😂', fan, owner]] },
      ],
      [player, 'Tell him the mountains are coming.'],
    ]),
    ...listConversationEvents(LEAGUE_NAMES.brand, getRecentTime(season, 40), [
      [fan, 'Breakaway or favourites today? I keep changing my pick.'],
      [
        spammer,
        'GUARANTEED winners every day, first week free!!! https://example.com/tips',
        {
          reports: [
            [fan, 'spam'],
            [owner, 'spam'],
          ],
        },
      ],
      [
        owner,
        'Breakaway. Nobody wants to chase the day before the big climbs.',
        { reactions: [['👍', fan]] },
      ],
    ]),
  ];
}

export function listChatEvents(season: DemoSeason): DemoEvent[] {
  return [...listFriendsEvents(season), ...listClubEvents(season), ...listBrandEvents(season)];
}
