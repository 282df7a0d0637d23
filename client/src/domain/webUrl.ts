const WEB_URL_PATTERN = /^https?:\/\/[^\s/]/i;

/** False for every other scheme, which could start a call or open another app. */
export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}
