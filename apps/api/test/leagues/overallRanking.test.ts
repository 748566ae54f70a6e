import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { createLeagueWithRace, requestBonus, requestMalus } from '../support/leagues.ts';
import { pickRider, scoreStage } from '../support/races.ts';

const context = setUpTestContext();

const memberIndex = fc.nat(2);
const tokenPlans = fc.array(
  fc.record({ ownerIndex: memberIndex, targetIndex: memberIndex, stageIndex: fc.nat(1) }),
  { minLength: 4, maxLength: 12 },
);
const scenarios = fc.sample(fc.record({ type: fc.constantFrom('private', 'partner'), tokens: tokenPlans }), {
  seed: 1903,
  numRuns: 6,
});

it.each(scenarios)(
  'leaves the overall ranking unchanged by random tokens in a $type league (%#)',
  async ({ type, tokens }) => {
    const { league, race, stages, riders, anna, boris, chloe } = await createLeagueWithRace(context, {
      type,
      stageCount: 2,
    });
    const members = [anna, boris, chloe];
    for (const stage of stages) {
      await Promise.all(members.map((member, index) => pickRider(member, stage, riders[index + 5])));
    }
    const responses = await Promise.all(
      tokens.map(({ ownerIndex, targetIndex, stageIndex }) =>
        ownerIndex === targetIndex
          ? requestBonus(members[ownerIndex], league, stages[stageIndex])
          : requestMalus(members[ownerIndex], league, stages[stageIndex], members[targetIndex]),
      ),
    );

    for (const stage of stages) await scoreStage(context, stage, riders);

    expect(responses.map(({ status }) => status)).toContain(201);
    expect((await anna.get(`/rankings?raceId=${race.id}`)).body.entries).toMatchObject([
      { pseudo: 'Anna', totalPoints: 12 },
      { pseudo: 'Boris', totalPoints: 14 },
      { pseudo: 'Chloe', totalPoints: 16 },
      { pseudo: 'Operator', totalPoints: 100 },
    ]);
  },
);
