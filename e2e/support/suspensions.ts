export async function createSuspendedPlayer(api, pseudo) {
  const player = await api.createPlayer(pseudo);
  const operator = await api.signInOperator();
  await operator.callApi('POST', '/reports', { kind: 'player', targetId: player.id, reason: 'spam' });
  await operator.callApi('POST', `/operator/reports/${player.id}/resolution`, {
    resolution: 'suspend_account',
  });
  return player;
}
