const FIXED_ADDRESS_PATTERN = /^[^?#]*\/d\/([\w-]+)\/?(?:[?#]|$)/;

/**
 * The route of a link from outside the app. Any app or web page can send one, so only a fixed
 * address is followed, without its query. Null leaves the running app on its screen.
 */
export function redirectSystemPath({ path, initial }) {
  const slug = path.match(FIXED_ADDRESS_PATTERN)?.[1];
  if (slug) return `/d/${slug}`;
  return initial ? '/' : null;
}
