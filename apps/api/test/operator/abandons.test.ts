import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { getAbandonStage, getRefusal, sendResult } from '../support/operator.ts';
import { createOpenStage, markAbandon, passDeadline } from '../support/races.ts';

const context = setUpTestContext();

const WITH_DNF = { csv: 'position,bib\n1,2\nDNF,1' };
const WITH_PLACING = { bibs: [2, 1] };

/** Returns a race of two riders and two locked stages. `rider` has bib 1. */
async function createLockedRace() {
  const fixture = await createOpenStage(context, { riderCount: 2, stageCount: 2 });
  passDeadline(context, fixture.stages[1]);
  return fixture;
}

describe('a non-finish in a result', () => {
  it.each(['dnf', 'dns', 'otl', 'dsq'])('marks the rider abandoned at that stage for %s', async (status) => {
    const { operator, race, stage, rider } = await createLockedRace();

    await sendResult(operator, stage, { csv: `position,bib\n1,2\n${status},1` });

    expect(await getAbandonStage(operator, race, rider)).toBe(1);
  });

  it('is stored with a null position', async () => {
    const { operator, stage, rider } = await createLockedRace();

    await sendResult(operator, stage, WITH_DNF);

    const { body } = await operator.get(`/operator/stages/${stage.id}`);
    expect(body.result.rows).toContainEqual({ riderId: rider.id, position: null, status: 'dnf' });
  });

  it('leaves no mark when a later stage places the rider', async () => {
    const { operator, race, stages, rider } = await createLockedRace();
    await sendResult(operator, stages[1], WITH_PLACING);

    await sendResult(operator, stages[0], WITH_DNF).expect(202);

    expect(await getAbandonStage(operator, race, rider)).toBeNull();
  });

  it('loses its mark when a correction removes it', async () => {
    const { operator, race, stage, rider } = await createLockedRace();
    await sendResult(operator, stage, WITH_DNF).expect(202);

    await sendResult(operator, stage, WITH_PLACING);

    expect(await getAbandonStage(operator, race, rider)).toBeNull();
  });

  it('cannot be omitted from a correction that is short of 50 riders', async () => {
    const { operator, stage } = await createLockedRace();
    await sendResult(operator, stage, WITH_DNF).expect(202);

    expect(getRefusal(await sendResult(operator, stage, { bibs: [2] }))).toEqual([422, 'result_incomplete']);
  });

  it('blocks a later result that lists the rider', async () => {
    const { operator, stages } = await createLockedRace();
    await sendResult(operator, stages[0], WITH_DNF);

    expect(getRefusal(await sendResult(operator, stages[1], WITH_PLACING))).toEqual([422, 'invalid_rows']);
  });

  it('no longer blocks a later result once unmarked', async () => {
    const { operator, race, stages, rider } = await createLockedRace();
    await sendResult(operator, stages[0], WITH_DNF).expect(202);

    await markAbandon(context, race, rider, null);

    expect((await sendResult(operator, stages[1], WITH_PLACING)).status).toBe(202);
  });

  it("does not block a later stage's published row", async () => {
    const { operator, stages } = await createLockedRace();
    await sendResult(operator, stages[1], WITH_DNF).expect(202);
    await sendResult(operator, stages[0], WITH_DNF).expect(202);

    expect((await sendResult(operator, stages[1], WITH_DNF)).status).toBe(202);
  });
});

describe("an operator's mark", () => {
  it('is refused when a result places the rider on that stage or later', async () => {
    const { operator, race, stages, rider } = await createLockedRace();
    await sendResult(operator, stages[1], WITH_PLACING);

    const response = await operator
      .patch(`/operator/races/${race.id}/start-list/${rider.id}`)
      .send({ abandonedAtStage: 2 });

    expect(getRefusal(response)).toEqual([422, 'abandon_contradicts_result']);
  });

  it("survives an earlier stage's correction", async () => {
    const { operator, race, stage, rider } = await createLockedRace();
    await markAbandon(context, race, rider, 2);
    await sendResult(operator, stage, WITH_DNF).expect(202);

    await sendResult(operator, stage, WITH_PLACING);

    expect(await getAbandonStage(operator, race, rider)).toBe(2);
  });

  it("is removed when its stage's result places the rider", async () => {
    const { operator, race, stage, rider } = await createLockedRace();
    await markAbandon(context, race, rider, 1);

    await sendResult(operator, stage, WITH_PLACING);

    expect(await getAbandonStage(operator, race, rider)).toBeNull();
  });

  it('is announced in the preview that would remove it', async () => {
    const { operator, race, stage, rider } = await createLockedRace();
    await markAbandon(context, race, rider, 1);

    const { body } = await operator.post(`/operator/stages/${stage.id}/result/preview`).send(WITH_PLACING);

    expect(body.reinstatedRiders).toMatchObject([{ name: 'Anton Alpha' }]);
  });
});
