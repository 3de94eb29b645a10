// The schemes that the server's sanitizer keeps.
const ALLOWED_LINK = /^(https?:\/\/[^\s/]|mailto:\S|tel:\S)/i;
const EMAIL_ADDRESS = /^[^\s@/:]+@[^\s@/]+\.[^\s@/]+$/;
const ADDRESS_WITHOUT_SCHEME = /^[^\s/:.]+(\.[^\s/:.]+)+(:\d+)?([/?#]\S*)?$/;

export function isAllowedLink(href) {
  return ALLOWED_LINK.test(href);
}

/** Returns the absolute address that `input` stands for, or null if it is not an allowed link. */
export function normalizeLink(input) {
  const address = input.trim();
  if (isAllowedLink(address)) return /\s/.test(address) ? null : address;
  if (EMAIL_ADDRESS.test(address)) return `mailto:${address}`;
  if (ADDRESS_WITHOUT_SCHEME.test(address)) return `https://${address}`;
  return null;
}
