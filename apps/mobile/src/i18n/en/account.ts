export const account = {
  welcome: {
    tagline: 'Name the stage winner.\nLowest score wears yellow.',
    email: 'E-mail',
    emailPlaceholder: 'you@example.com',
    invalidEmail: 'Enter an address such as you@example.com.',
    sendCode: 'Send me a code',
    free: 'Free, with no purchases.',
  },
  code: {
    label: 'Sign in',
    title: 'Check your e-mail',
    message:
      'We sent a {{SIGN_IN_CODE_LENGTH}}-digit code to {{email}}. It works for {{SIGN_IN_CODE_LIFETIME_MINUTES}} minutes.',
    field: 'Code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'A new code is on its way.',
  },
  pseudo: {
    label: 'Sign-on',
    title: 'The name on your bib',
    message: 'Your friends will see it in rankings and chats. You can change it later.',
    field: 'Pseudo',
    hint: '{{MIN_PSEUDO_LENGTH}} to {{MAX_PSEUDO_LENGTH}} characters: letters, digits or _',
    length: 'Use {{MIN_PSEUDO_LENGTH}} to {{MAX_PSEUDO_LENGTH}} characters.',
    characters: 'Use only letters, digits and _, without spaces.',
    submit: 'Join the race',
    useOtherAccount: 'Use another account',
    editTitle: 'Change your pseudo',
    saved: 'Pseudo saved',
  },
  settings: {
    title: 'Settings',
    language: 'Language',
    account: 'Account',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'Your picks and leagues will be here when you sign in again.',
    signOutWarning_one: '{{count}} pick is still waiting to be sent. Signing out discards it.',
    signOutWarning_other: '{{count}} picks are still waiting to be sent. Signing out discards them.',
  },
};

export const accountErrors = {
  invalid_sign_in_code: 'That code is wrong or has expired. Try again or ask for a new one.',
  invalid_identity_token: 'We couldn’t confirm that sign-in. Try again, or use your e-mail.',
  identity_provider_unavailable: 'That way of signing in isn’t available right now. Use your e-mail instead.',
  pseudo_required: 'Choose a pseudo first.',
  account_suspended: 'This account is suspended.',
  pseudo_taken: 'That pseudo is taken. Try another.',
  mail_unavailable: 'We couldn’t send the e-mail. Check the address and try again.',
};
