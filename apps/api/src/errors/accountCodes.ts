export const ACCOUNT_ERROR_STATUSES = {
  invalid_sign_in_code: 400,
  invalid_identity_token: 400,
  pseudo_required: 403,
  account_suspended: 403,
  pseudo_taken: 422,
  mail_unavailable: 503,
  identity_provider_unavailable: 503,
} as const;
