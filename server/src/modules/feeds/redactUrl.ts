/** Keeps only the origin: an API key can sit in the userinfo, the path or the query. */
export function redactUrl(url: string): string {
  const parsedUrl = URL.parse(url);
  return parsedUrl ? `${parsedUrl.protocol}//${parsedUrl.host}/…` : '(invalid URL)';
}
