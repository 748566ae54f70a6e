import { expect } from '@playwright/test';

const HOUR_MS = 3_600_000;

const START_LIST_CSV = `bib,rider,team,team_code,nationality
1,Léo MARCHAL,Alpes Cycles,ALP,FR
2,Jan NOVÁK,Alpes Cycles,ALP,CZ
3,Piet JANSSEN,Alpes Cycles,ALP,NL
4,Marco BELLINI,Alpes Cycles,ALP,IT
11,Søren HOLM,Boréal,BOR,DK
12,Iker ZABALA,Boréal,BOR,ES
13,Tom WALKER,Boréal,BOR,GB
14,Rui TAVARES,Boréal,BOR,PT
21,Nils BERG,Cadence,CAD,NO
22,Luka KOVAČ,Cadence,CAD,SI
23,Jonas KELLER,Cadence,CAD,DE
24,Wout PEETERS,Cadence,CAD,BE`;

/** Creates a race with one stage a day. Each stage has the `pickPath` and `resultPath` of its screens. */
export async function createRace(api, { stageCount = 1, firstDeadlineInMs = HOUR_MS, ...raceFields } = {}) {
  const operator = await api.signInOperator();
  const race = await operator.callApi('POST', '/operator/races', {
    name: 'Tour des Alpes',
    category: 'men',
    year: new Date().getFullYear(),
    jerseys: [],
    ...raceFields,
  });
  await operator.callApi('PUT', `/operator/races/${race.id}/start-list`, { csv: START_LIST_CSV });
  const stages = [];
  for (let number = 1; number <= stageCount; number += 1) {
    const deadline = new Date(Date.now() + firstDeadlineInMs + (number - 1) * 24 * HOUR_MS).toISOString();
    const { id } = await operator.callApi('POST', `/operator/races/${race.id}/stages`, {
      number,
      deadline,
      date: deadline.slice(0, 10),
      type: 'hilly',
      distanceKm: 170,
    });
    const path = `/races/${race.id}/stages/${id}`;
    stages.push({ id, raceId: race.id, deadline, pickPath: `${path}/pick`, resultPath: `${path}/result` });
  }
  const { entries } = await operator.callApi('GET', `/races/${race.id}/start-list`);
  return { race, stages, stage: stages[0], riders: entries, operator };
}

export function pickRider(player, stage, { riderId }) {
  return player.callApi('PUT', `/stages/${stage.id}/pick`, { riderId });
}

export function closePicks(operator, stage) {
  return operator.callApi('POST', `/operator/stages/${stage.id}/lock`);
}

/** Closes picks, publishes `finishers` in order, or at their own `position`, and waits for the rankings. */
export async function scoreStage(operator, stage, finishers, resultFields = {}) {
  await closePicks(operator, stage);
  const rows = finishers.map(({ riderId, position }, index) => ({
    riderId,
    position: position ?? index + 1,
    status: 'finished',
  }));
  await operator.callApi('PUT', `/operator/stages/${stage.id}/result`, { rows, ...resultFields });
  await expect
    .poll(() => operator.callApi('GET', `/races/${stage.raceId}`))
    .toMatchObject({ isScoring: false });
}
