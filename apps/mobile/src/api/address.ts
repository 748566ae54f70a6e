let apiUrl = '';

export function setApiUrl(url: string): void {
  apiUrl = url.replace(/\/+$/, '');
}

/** Returns the absolute address of a path on the API, such as an `avatarUrl`. */
export function resolveApiUrl(path: string): string {
  return apiUrl + path;
}
