export const chat = {};

export const chatErrors = {
  too_long: 'Ce message est trop long.',
  offensive_text: 'Merci de choisir d’autres mots.',
};
