const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';

/** The browser tests store their own server's address, so that one export serves every run. */
export const previewApiUrl = localStorage.getItem('dossard.previewApiUrl') ?? DEFAULT_API_URL;
