export const howToPlay = {
  title: 'How to play',
  label: 'Roadbook',
  introduction: 'Like the general classification: the lowest total wins.',
  scale: 'What a stage costs',
  winner: 'Your rider wins',
  seventh: 'Your rider finishes 7th',
  teamSecond: 'Your team’s best rider is 2nd',
  worst: 'Beyond {{MAX_STAGE_POINTS}}th, out, or no pick',
  sections: {
    pick: {
      title: 'Name the winner',
      text: 'Before each deadline, pick one rider: their finishing position is your score. Or play safe with a team, for its best position plus {{TEAM_PICK_PENALTY}}. Picks stay secret until they close.',
    },
    joker: {
      title: 'Play your joker',
      text: 'Once per race, set it on a stage before the deadline. That stage costs you 0 in every ranking.',
    },
    jerseys: {
      title: 'Call the jerseys',
      text: 'Before the first stage, name the final winner of each jersey. Each wrong or missing pick adds {{WRONG_JERSEY_POINTS}} points when the race ends.',
    },
    leagues: {
      title: 'Race your friends',
      text: 'In each league you get {{TOKENS_PER_KIND}} bonuses (−{{TOKEN_POINTS}} for you) and {{TOKENS_PER_KIND}} maluses (+{{TOKEN_POINTS}} for a rival) per race. If you join late, earlier stages score the league’s median.',
    },
    ties: {
      title: 'Photo finish',
      text: 'On equal points, whoever named more exact winners is ahead, then whoever signed up first.',
    },
  },
};
