export const chat = {};

export const chatErrors = {
  too_long: 'That message is too long.',
  offensive_text: 'Please choose other words.',
};
