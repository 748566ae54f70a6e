import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import { createPartnerLeague, createPrivateLeague, insertMembers, leaveLeague } from '../support/leagues.ts';
import { signInAccount, signInOperator, signInPlayer, signInPlayers } from '../support/players.ts';

const context = setUpTestContext();

async function createManagedLeague() {
  const operator = await signInOperator(context);
  const [manager, member, nonMember] = await signInPlayers(context, ['Anna', 'Boris', 'Chloe']);
  const league = await createPartnerLeague(context, [manager, member]);
  return { operator, manager, member, nonMember, league, path: `/leagues/${league.id}` };
}

describe('a player', () => {
  it('browses the partner leagues only, largest first', async () => {
    const { nonMember } = await createManagedLeague();
    await createPartnerLeague(context, [nonMember], { name: 'Atelier Pignon' });
    await createPrivateLeague([nonMember]);

    const response = await nonMember.get('/partner-leagues');

    expect(response.body.entries).toMatchObject([
      { name: 'Cycles Valdorne', memberCount: 2, isMember: false },
      { name: 'Atelier Pignon', memberCount: 1, isMember: true },
    ]);
  });

  it('searches by name, ignoring case and accents', async () => {
    const { manager } = await createManagedLeague();
    await createPartnerLeague(context, [manager], { name: 'Fréquence Dérailleur' });

    const response = await manager.get('/partner-leagues?search=DERAIL');

    expect(response.body.entries).toMatchObject([{ name: 'Fréquence Dérailleur' }]);
  });

  it('joins without a code, past 100 members too', async () => {
    const { nonMember, league, path } = await createManagedLeague();
    await insertMembers(context, league, 98);

    const response = await nonMember.post(`${path}/join`);

    expect(response.body).toMatchObject({ role: 'member', memberCount: 101 });
  });
});

describe('a manager', () => {
  it('edits the name and the description', async () => {
    const { manager, path } = await createManagedLeague();

    const response = await manager.patch(path).send({ name: 'Valdorne', description: 'Steel frames' });

    expect(response.body).toMatchObject({ name: 'Valdorne', description: 'Steel frames' });
  });

  it('bans a member, who cannot rejoin', async () => {
    const { manager, member, path } = await createManagedLeague();

    await manager.put(`${path}/bans/${member.id}`);

    expect((await member.post(`${path}/join`)).body.error.code).toBe('banned');
  });

  it('cannot ban another manager', async () => {
    const { operator, manager, member, path } = await createManagedLeague();
    await operator.put(`/operator${path}/managers/${member.id}`).expect(200);

    const response = await manager.put(`${path}/bans/${member.id}`);

    expect(response.body.error.code).toBe('member_protected');
  });

  it('cannot delete the league', async () => {
    const { manager, path } = await createManagedLeague();

    const response = await manager.delete(path);

    expect(response.body.error.code).toBe('forbidden');
  });

  it('leaves without the league passing to a member', async () => {
    const { operator, manager, league } = await createManagedLeague();

    await leaveLeague(manager, league);

    expect((await operator.get('/operator/leagues')).body.leagues).toMatchObject([
      { memberCount: 1, managers: [] },
    ]);
  });
});

describe('an operator', () => {
  it('finds a player by the start of their pseudo, without their address', async () => {
    const { operator, member } = await createManagedLeague();

    const response = await operator.get('/operator/players?search=bor');

    expect(response.body.entries).toEqual([{ userId: member.id, pseudo: 'Boris', avatarUrl: null }]);
  });

  it('appoints a non-member, who joins as a manager', async () => {
    const { operator, nonMember, path } = await createManagedLeague();

    const response = await operator.put(`/operator${path}/managers/${nonMember.id}`);

    expect(response.body).toMatchObject({
      memberCount: 3,
      managers: [{ pseudo: 'Anna' }, { pseudo: 'Chloe' }],
    });
  });

  it('removes a manager, who stays a member', async () => {
    const { operator, manager, path } = await createManagedLeague();

    await operator.delete(`/operator${path}/managers/${manager.id}`);

    expect((await manager.get(path)).body.role).toBe('member');
  });

  it('cannot name an account without a pseudo as manager', async () => {
    const operator = await signInOperator(context);
    const account = await signInAccount(context);

    const response = await operator
      .post('/operator/leagues')
      .send({ name: 'Valdorne', managerId: account.id });

    expect(response.status).toBe(404);
  });

  it('cannot appoint a manager in a private league', async () => {
    const operator = await signInOperator(context);
    const league = await createPrivateLeague([await signInPlayer(context)]);

    const response = await operator.put(`/operator/leagues/${league.id}/managers/${operator.id}`);

    expect(response.status).toBe(404);
  });

  it('renames a partner league', async () => {
    const { operator, path } = await createManagedLeague();

    const response = await operator.patch(`/operator${path}`).send({ name: 'Valdorne' });

    expect(response.body.name).toBe('Valdorne');
  });

  it('deletes a partner league that awaits a rebuild', async () => {
    const { operator, member, path } = await createManagedLeague();

    await operator.delete(`/operator${path}`);
    await runJobs(context);

    expect((await member.get(path)).status).toBe(404);
  });
});
