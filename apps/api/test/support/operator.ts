/** Returns a response's status and error code, such as `[422, 'has_picks']`. */
export function getRefusal(response) {
  return [response.status, response.body.error?.code];
}

export function sendResult(operator, stage, input) {
  return operator.put(`/operator/stages/${stage.id}/result`).send(input);
}

export function sendStartList(operator, race, lines, options = {}) {
  const csv = ['bib,rider,team,team_code,nationality', ...lines].join('\n');
  return operator.put(`/operator/races/${race.id}/start-list`).send({ csv, ...options });
}

export async function getStartList(client, race) {
  return (await client.get(`/races/${race.id}/start-list`).expect(200)).body;
}

export async function getAbandonStage(client, race, rider) {
  const { entries } = await getStartList(client, race);
  return entries.find(({ riderId }) => riderId === rider.id).abandonedAtStage;
}

/** Creates a race without stages or a start list. */
export async function createEmptyRace(operator, fields = {}) {
  const input = { name: 'Giro di Prova', category: 'men', year: 2030, jerseys: [], ...fields };
  return (await operator.post('/operator/races').send(input).expect(201)).body;
}

export function sendStage(operator, race, fields) {
  const input = {
    date: '2030-07-01',
    type: 'flat',
    distanceKm: 150,
    deadline: '2030-07-01T10:00:00Z',
    ...fields,
  };
  return operator.post(`/operator/races/${race.id}/stages`).send(input);
}

export async function pickJerseys(player, race, riderIds) {
  await player.put(`/races/${race.id}/jersey-picks`).send(riderIds).expect(204);
}
