import { describe, expect, it } from 'vitest';
import { containsSlur } from '../../src/services/moderation/wordFilter.ts';

describe('containsSlur', () => {
  it.each([
    'faggot',
    'n1gger',
    'you retarded fool',
    'bougnoule',
    'sale_pédé',
    'Pede69',
    'GrosPD',
    'TAPETTE',
    'puuute!',
    'you\u200bpin',
  ])('finds the slur in %s', (text) => expect(containsSlur(text)).toBe(true));

  it.each([
    'Deux minutes de retard, c’est assez',
    'Un coup de pédale',
    'Le député dispute le sprint en salopette',
    'Hautes Fagnes',
    'Nègrepelisse',
    'Montenegro',
    'Mads Pedersen',
    'MathisLutz',
    'VanDyke',
    'Fagnini',
    'Damn, what a finish',
  ])('accepts %s', (text) => expect(containsSlur(text)).toBe(false));
});
