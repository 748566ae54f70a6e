export const howToPlay = {
  title: 'Comment jouer',
  label: 'Livre de route',
  introduction: 'Comme au classement général : le plus petit total gagne.',
  scale: 'Ce que coûte une étape',
  winner: 'Ton coureur gagne',
  seventh: 'Ton coureur termine 7e',
  teamSecond: 'Le meilleur de ton équipe est 2e',
  worst: 'Au-delà de la {{MAX_STAGE_POINTS}}e place, abandon ou oubli',
  sections: {
    pick: {
      title: 'Trouve le vainqueur',
      text: 'Avant chaque clôture, choisis un coureur ou une coureuse : sa place à l’arrivée est ton score. Ou assure avec une équipe, pour sa meilleure place plus {{TEAM_PICK_PENALTY}}. Les pronos restent secrets jusqu’à la clôture.',
    },
    joker: {
      title: 'Joue ton joker',
      text: 'Une fois par course, pose-le sur une étape avant la clôture. Elle te coûte 0 dans tous les classements.',
    },
    jerseys: {
      title: 'Annonce les maillots',
      text: 'Avant la première étape, désigne qui remportera chaque maillot. Chaque prono faux ou manquant ajoute {{WRONG_JERSEY_POINTS}} points à la fin de la course.',
    },
    leagues: {
      title: 'Défie tes amis',
      text: 'Dans chaque ligue, tu as {{TOKENS_PER_KIND}} bonus (−{{TOKEN_POINTS}} pour toi) et {{TOKENS_PER_KIND}} malus (+{{TOKEN_POINTS}} pour un rival) par course. Si tu arrives en retard, les étapes passées valent la médiane de la ligue.',
    },
    ties: {
      title: 'Photo-finish',
      text: 'À égalité de points, on départage au nombre de vainqueurs trouvés, puis à l’ancienneté de l’inscription.',
    },
  },
};
