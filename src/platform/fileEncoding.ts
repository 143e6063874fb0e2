/** Both platforms parse a shared path as a URL, so `#`, `%` and spaces are escaped. */
export function encodeFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function decodeFileUrl(url: string): string {
  return decodeURIComponent(url.replace(/^file:\/\//, ''));
}
