import type { BadgeCode } from '@/api/schema.generated';

function traceCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y} a${radius} ${radius} 0 1 0 ${2 * radius} 0 a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

/** The strokes of each badge's emblem, in a 24 × 24 box. */
export const EMBLEMS: Record<BadgeCode, string[]> = {
  // A cup.
  first_winner: [
    'M7 3 H17 V9 a5 5 0 0 1 -10 0 Z',
    'M7 5 H3 q0 6 4.5 6',
    'M17 5 H21 q0 6 -4.5 6',
    'M12 14 V18',
    'M8 21 l1 -3 h6 l1 3 Z',
  ],
  // A tally of five.
  top_ten_streak: ['M6 5 V19', 'M10 5 V19', 'M14 5 V19', 'M18 5 V19', 'M2.5 16.5 L21.5 7.5'],
  // A playing card with a star.
  perfect_joker: [
    'M5 2.5 H19 V21.5 H5 Z',
    'M12 7.5 l1.3 3 3.2 .3 -2.4 2.2 .7 3.2 -2.8 -1.7 -2.8 1.7 .7 -3.2 -2.4 -2.2 3.2 -.3 Z',
  ],
  // A top hat.
  hat_trick: ['M7 18 L6 4 H18 L17 18', 'M6.7 13.5 H17.3', 'M2 16.5 Q12 22 22 16.5'],
  // Three linked rings.
  three_leagues: [traceCircle(12, 7.5, 5.5), traceCircle(7.5, 15, 5.5), traceCircle(16.5, 15, 5.5)],
  // A ticked calendar.
  every_stage: [
    'M3.5 5 H20.5 V21 H3.5 Z',
    'M3.5 9.5 H20.5',
    'M8 2.5 V6.5',
    'M16 2.5 V6.5',
    'M8.5 15 l2.5 2.5 4.5 -5',
  ],
  // A wheel at speed.
  sprinter: [
    traceCircle(15.5, 12, 7),
    'M15.5 5 V19',
    'M9.4 8.5 L21.6 15.5',
    'M9.4 15.5 L21.6 8.5',
    'M3 7 H7',
    'M1 12 H5.5',
    'M3 17 H7',
  ],
  // A flag on a summit.
  climber: ['M1.5 20 L7 12 l2.5 3 L14 8 L22.5 20 Z', 'M14 8 V1.5 l5 2 -5 2'],
  // A stopwatch.
  time_trialist: [traceCircle(12, 13.5, 8), 'M12 13.5 l3.5 -3.5', 'M12 5.5 V2', 'M9 2 H15', 'M18 7.5 l2 -2'],
  // A team car with wheels on its roof.
  team_winner: [
    'M4.5 18 H1.5 V10 H15 l3 3.5 4.5 1 V18 H19.5',
    'M8.5 18 H15.5',
    traceCircle(6.5, 18, 2),
    traceCircle(17.5, 18, 2),
    traceCircle(5.5, 6.5, 2.5),
    traceCircle(12, 6.5, 2.5),
  ],
  // A rebound.
  comeback: ['M2.5 9 Q7 10 9 18 Q12 8 21 4.5', 'M15.5 3 L21 4.5 L18.5 10', 'M4.5 21 H13.5'],
  // A jersey.
  jersey_collector: [
    'M8.5 3.5 Q12 6.5 15.5 3.5 L19.5 5 L22.5 10 L19 12 L17.5 10 V21 H6.5 V10 L5 12 L1.5 10 L4.5 5 Z',
    'M12 5 V11',
  ],
};
