import { createLeague } from '../support/leagues.ts';
import { disconnectFromApi, openTab, pressButton } from '../support/pages.ts';
import { test } from './fixtures.ts';

async function findLeague(account, name) {
  const { leagues } = await account.callApi('GET', '/leagues');
  return leagues.find((league) => league.name === name);
}

function pressRow(page, name) {
  return page.getByRole('button', { name }).first().click();
}

test('league list', async ({ demo, openApp, captureScreen, texts }) => {
  const page = await openApp(demo.player);
  await page.getByRole('button', { name: 'Cycles Valdorne' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'leagues-home');
  await openTab(page, texts.common.tabs.leagues);
  await captureScreen(page, 'leagues-list');
  await pressRow(page, texts.leagues.actions.browse);
  await captureScreen(page, 'leagues-partners');
  await page.getByRole('searchbox').fill('zzz');
  await page.getByText(texts.leagues.partners.noMatch).waitFor();
  await captureScreen(page, 'leagues-partners-no-match');
});

test('first league', async ({ api, locale, openApp, captureScreen, texts: { leagues, errors } }) => {
  const page = await openApp(await api.createPlayer(`Rookie_${locale.slice(0, 2)}`), '/leagues');
  await captureScreen(page, 'leagues-empty');
  await pressButton(page, leagues.actions.join);
  await page.getByRole('textbox').fill('abc234');
  await pressButton(page, leagues.join.submit);
  await page.getByText(errors.invalid_invite_code).waitFor();
  await captureScreen(page, 'leagues-join-error');
  await page.reload();
  await pressButton(page, leagues.actions.create);
  await page.getByRole('textbox').fill('Amicale des grimpeurs du dimanche matin');
  await captureScreen(page, 'leagues-create');
  await pressButton(page, leagues.form.create);
  await page.getByText(leagues.invite.aloneMessage).waitFor();
  await captureScreen(page, 'leagues-created');
});

test('league detail', async ({ demo: { player }, openApp, captureScreen, texts: { leagues } }) => {
  const { id } = await findLeague(player, 'Les Baroudeurs');
  const { entries } = await player.callApi('GET', `/leagues/${id}/members`);
  const page = await openApp(player, `/leagues/${id}`);
  await captureScreen(page, 'league-ranking');
  await pressRow(page, 'Maelle');
  await captureScreen(page, 'league-member');
  await page.goto(`/leagues/${id}/members/${entries.at(-1).userId}`);
  await page.getByText(leagues.score.beforeJoining).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'league-member-late');
  await page.goto(`/leagues/${id}?tab=members`);
  await captureScreen(page, 'league-members');
  await pressButton(page, leagues.menu);
  await captureScreen(page, 'league-menu');
  await pressButton(page, leagues.leave.action);
  await captureScreen(page, 'league-leave');
});

test('owner actions', async ({ api, openApp, captureScreen, texts: { leagues, common } }) => {
  const owner = await api.signIn('owner@dossard.test');
  const { id } = await findLeague(owner, 'Les Baroudeurs');
  const page = await openApp(owner, `/leagues/${id}?tab=settings`);
  await captureScreen(page, 'owner-settings');
  await pressButton(page, leagues.delete.action);
  await captureScreen(page, 'owner-delete');
  await pressButton(page, common.cancel);
  await pressButton(page, leagues.transfer.action);
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'owner-transfer');
  await pressButton(page, common.back);
  await pressButton(page, leagues.settings.removeMember);
  await pressButton(page, leagues.members.menu.replace('{{name}}', 'Lucie_R'));
  await captureScreen(page, 'owner-member-menu');
  await pressButton(page, leagues.remove.action);
  await captureScreen(page, 'owner-remove');
});

test('manager actions', async ({ api, openApp, captureScreen, texts: { leagues, common } }) => {
  const manager = await api.signIn('manager@dossard.test');
  const { id } = await findLeague(manager, 'Cycles Valdorne');
  const page = await openApp(manager, `/leagues/${id}`);
  await captureScreen(page, 'manager-ranking');
  await openTab(page, leagues.tabs.settings);
  await captureScreen(page, 'manager-settings');
  await pressButton(page, leagues.bans.title);
  await captureScreen(page, 'manager-bans');
  await pressButton(page, common.back);
  await pressRow(page, leagues.settings.edit);
  await captureScreen(page, 'manager-edit');
});

test('invites', async ({ api, locale, openApp, captureScreen, texts: { leagues, home } }) => {
  const language = locale.slice(0, 2);
  const host = await api.createPlayer(`Maximilien_Wattel_${language}`);
  const guest = await api.createPlayer(`Guest_${language}`);
  const league = await createLeague(host);
  const page = await openApp(guest, league.invitePath);
  await page.getByText(leagues.invite.titles.invited).waitFor();
  await captureScreen(page, 'invite');
  await pressButton(page, leagues.join.submit);
  await page.getByRole('button', { name: home.makePick }).waitFor();
  await captureScreen(page, 'invite-joined');
  await page.goto(`${league.path}/members/${host.id}`);
  await captureScreen(page, 'invite-host');
  await host.callApi('PUT', `${league.path}/bans/${guest.id}`);
  await page.goto(league.invitePath);
  await captureScreen(page, 'invite-banned');
  await page.goto('/invite/ABC234');
  await captureScreen(page, 'invite-unknown');
});

test('league loading and offline', async ({ api, demo: { player }, openApp, captureScreen, texts }) => {
  const { id } = await findLeague(player, 'Les Baroudeurs');
  const page = await openApp(player, `/leagues/${id}`);
  await page.getByText(texts.ranking.columns).waitFor();
  await page.route(`${api.url}/leagues/${id}/members*`, () => {});
  await openTab(page, texts.leagues.tabs.members);
  await captureScreen(page, 'league-loading', { isLoading: true });
  await disconnectFromApi(page, api);
  await openTab(page, texts.leagues.tabs.ranking);
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'league-offline');
  await openTab(page, texts.leagues.tabs.members);
  await captureScreen(page, 'league-error');
});

test('tokens', async ({ demo: { player, race }, openApp, captureScreen, texts }) => {
  const pickPath = `/races/${race.id}/stages/${race.stages.find(({ status }) => status === 'open').id}/pick`;
  const page = await openApp(player, pickPath);
  const sheet = page.getByRole('dialog');
  await captureScreen(page, 'tokens-pick');
  await pressRow(page, /^Bonus,/);
  await captureScreen(page, 'tokens-bonus');
  await page.reload();
  await pressRow(page, /^Malus,/);
  await sheet.getByRole('radio', { name: /point/ }).first().click();
  await captureScreen(page, 'tokens-malus');
  await sheet.getByRole('radio', { name: 'Cycles Valdorne' }).click();
  await sheet.getByRole('radio', { name: /point/ }).first().click();
  await captureScreen(page, 'tokens-malus-large-league');
  await sheet.getByRole('button').last().click();
  await page.getByRole('button', { name: texts.leagues.tokens.malus.confirm }).waitFor();
  await captureScreen(page, 'tokens-malus-confirm');
});

test('tokens of a newcomer', async ({ api, locale, demo: { race }, openApp, captureScreen }) => {
  const language = locale.slice(0, 2);
  const newcomer = await api.createPlayer(`Solo_${language}`);
  const stageId = race.stages.find(({ status }) => status === 'open').id;
  const page = await openApp(newcomer, `/races/${race.id}/stages/${stageId}/pick`);
  await pressButton(page, 'Bonus');
  await captureScreen(page, 'tokens-no-league');

  const rival = await api.createPlayer(`Rival_${language}`);
  const { path } = await createLeague(newcomer, [rival]);
  await newcomer.callApi('PUT', `/races/${race.id}/joker`, { stageId });
  await newcomer.callApi('POST', `${path}/tokens`, { kind: 'bonus', stageId });
  await newcomer.callApi('POST', `${path}/tokens`, { kind: 'malus', stageId, targetUserId: rival.id });
  await page.reload();
  await page.getByRole('button', { name: /^Bonus.*1/ }).waitFor();
  await captureScreen(page, 'tokens-played');
  await pressRow(page, /^Bonus/);
  await captureScreen(page, 'tokens-bonus-on-joker');
});

test('league picks and points', async ({ demo: { player, race }, openApp, captureScreen, texts }) => {
  const stage = race.stages.find(({ number }) => number === 11);
  const page = await openApp(player, `/races/${race.id}/stages/${stage.id}/result`);
  await page.getByText(texts.leagues.stage.seePicks).waitFor();
  await captureScreen(page, 'tokens-result');
  await pressButton(page, texts.leagues.stage.seePicks);
  await page.getByRole('button', { name: /^Maelle/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tokens-league-picks');
  await pressButton(page, texts.common.back);
  await pressRow(page, 'Les Baroudeurs');
  await captureScreen(page, 'tokens-result-leagues');
});
