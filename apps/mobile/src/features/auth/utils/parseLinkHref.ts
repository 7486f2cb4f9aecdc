const LINK_PATTERN = /^(?:https?:\/\/[^/?#]*|roamwell:)\/*(.*)$/;
const SIGNED_OUT_ROUTE_PATTERN = /^(sign-in|sign-up|magic-link)\b/;

/** The in-app path and query of `url`, or null when it names no screen behind sign-in. */
export function parseLinkHref(url: string): string | null {
  const route = LINK_PATTERN.exec(url)?.[1];
  return route && !SIGNED_OUT_ROUTE_PATTERN.test(route) ? `/${route}` : null;
}
