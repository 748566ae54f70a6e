import { describe, expect, it } from 'vitest';
import { createKnownRider } from '../../src/import/riderIdentity.ts';
import { planStartList } from '../../src/import/startListPlan.ts';

const HEADER = 'bib,rider,team,team_code,nationality';

/** Each of `riders` is `[name, nationality, teamCode?]`, and has the id `rider-<index>`. */
function planImport(csv, { riders = [], knownTeams = [], ...options } = {}) {
  const knownRiders = riders.map(([name, nationality, code = 'OLD'], index) =>
    createKnownRider(
      { id: `rider-${index}`, name, surname: name.split(' ').at(-1), nationality, team: { code } },
      [],
      null,
    ),
  );
  return planStartList(csv, options, { year: 2030, entries: [], knownRiders, knownTeams });
}

describe('forms', () => {
  it.each([
    ['French headers in another order', 'Équipe;Pays;Coureur;N°;Code\nAlpina;Allemagne;WEIß Lukas;7;alp'],
    ['two name columns', '#\tFirst name\tLast name\tTeam\tNat\n7\tLukas\tWeiß\tAlpina\tGER'],
    ['no header', '7,Weiß Lukas,Alpina,ALP,DE'],
    [
      'a title and a Markdown table',
      'Start list\n| Bib | Rider | Team | Country |\n|---|---|---|---|\n| 7 | **Lukas Weiß** | ALPINA | de |',
    ],
  ])('reads a start list with %s', (_form, csv) => {
    expect(planImport(csv).rows).toMatchObject([
      { bib: 7, rider: { name: 'Lukas Weiß', nationality: 'DE' }, team: { name: 'Alpina', code: 'ALP' } },
    ]);
  });

  it.each([
    ['invalid_bib', 'x,Iker Soto,Alpina,ALP,ES'],
    ['duplicate_bib', '1,Iker Soto,Alpina,ALP,ES'],
    ['invalid_name', '2,,Alpina,ALP,ES'],
    ['duplicate_rider', '2,Lukas WEISS,Alpina,ALP,DE'],
    ['invalid_team', '2,Iker Soto,,ALP,ES'],
    ['invalid_team_code', '2,Iker Soto,Soleil,SOLE,ES'],
    ['team_code_conflict', '2,Iker Soto,Soleil,ALP,ES'],
    ['team_code_conflict', '2,Iker Soto,Alpina,AL2,ES'],
    ['invalid_nationality', '2,Iker Soto,Alpina,ALP,Atlantis'],
    ['extra_cells', '2,Iker Soto,Soleil, Crédit du Sud,SOL,ES'],
  ])('reports %s for "%s"', (code, line) => {
    const { validationErrors } = planImport(`${HEADER}\n1,Lukas Weiß,Alpina,ALP,DE\n${line}`);

    expect(validationErrors).toMatchObject([{ lineNumber: 3, code }]);
  });
});

describe('rider identity', () => {
  it.each([
    ['KOVACIC Tilen', 'Tilen Kovačič'],
    ['Soeren SAETHER', 'Søren Sæther'],
    ['Iker SOTO ARANA', 'Iker Soto'],
    ['Tom HALE', 'Thomas Hale'],
  ])('recognises %s as %s, whose name stays', (pastedName, name) => {
    const { rows } = planImport(`${HEADER}\n1,${pastedName},Alpina,ALP,FR`, { riders: [[name, 'FR']] });

    expect(rows).toMatchObject([{ riderId: 'rider-0', rider: { name } }]);
  });

  it.each([
    ['another nationality', 'Iker SOTO', ['Iker Soto', 'CO']],
    ['a second given name', 'Juan Pedro SOTO', ['Juan Soto', 'FR']],
    ['given name and surname exchanged', 'Simon LAURENT', ['Laurent Simon', 'FR']],
    ['another surname in the same team', 'Léa MERCIER', ['Léa Roux', 'FR', 'ALP']],
  ])('only suggests a rider with %s', (_difference, pastedName, rider) => {
    const { rows } = planImport(`${HEADER}\n1,${pastedName},Alpina,ALP,FR`, { riders: [rider] });

    expect(rows).toMatchObject([{ riderId: null, candidates: [{ id: 'rider-0' }] }]);
  });

  it('adds accents to a stored name', () => {
    const { rows } = planImport(`${HEADER}\n1,Tilen Kovačič,Alpina,ALP,SI`, {
      riders: [['Tilen Kovacic', 'SI']],
    });

    expect(rows[0].rider.name).toBe('Tilen Kovačič');
  });

  it('gives a known rider to the exact name, not to a longer one', () => {
    const csv = `${HEADER}\n1,Iker SOTO ARANA,Alpina,ALP,ES\n2,Iker SOTO,Alpina,ALP,ES`;

    expect(planImport(csv, { riders: [['Iker Soto', 'ES']] }).rows).toMatchObject([
      { riderId: null },
      { riderId: 'rider-0' },
    ]);
  });

  describe('with two known namesakes', () => {
    const csv = `${HEADER}\n1,Iker Soto,Alpina,ALP,ES`;
    const riders = [
      ['Iker Soto', 'ES'],
      ['Iker Soto', 'ES'],
    ];

    it('reports the line as ambiguous', () => {
      expect(planImport(csv, { riders }).validationErrors).toMatchObject([
        { lineNumber: 2, code: 'ambiguous_rider' },
      ]);
    });

    it.each(['rider-1', null])("follows the operator's choice of %s", (riderId) => {
      const plan = planImport(csv, { riders, riderChoices: [{ lineNumber: 2, riderId }] });

      expect(plan).toMatchObject({ rows: [{ riderId }], validationErrors: [] });
    });
  });
});

describe('teams', () => {
  const knownTeams = [
    { id: 'team-0', name: 'Team Alpina', code: 'ALP', color: '#123456', lastYear: 2029, isInRace: false },
  ];

  it('recognises a team under another spelling', () => {
    expect(planImport(`${HEADER}\n1,Iker Soto,ALPINA,ALP,ES`, { knownTeams }).rows[0].team.id).toBe('team-0');
  });

  it("creates a team for a new season's sponsors, in the colour of its code", () => {
    const { rows } = planImport(`${HEADER}\n1,Iker Soto,Alpina - Nordbank,ALP,ES`, { knownTeams });

    expect(rows[0].team).toEqual({ id: null, name: 'Alpina - Nordbank', code: 'ALP', color: '#123456' });
  });

  it.each(['code', 'color'])('gives each of 25 new teams its own %s', (field) => {
    const lines = Array.from({ length: 25 }, (_, index) => `${index + 1},Iker Soto,Club ${index}`);

    const { rows } = planImport(['bib,rider,team', ...lines].join('\n'));

    expect(new Set(rows.map(({ team }) => team[field])).size).toBe(25);
  });
});
