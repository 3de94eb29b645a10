/**
 * The distinct addresses in pasted text: a column of a sheet, a comma list, or recipients copied
 * from a mail program ("Liam Okafor <liam@example.com>;"). The server validates each of them.
 */
export function parseEmailList(text) {
  const addresses = text
    .toLowerCase()
    .split(/[\s,;<>()"，；]+/)
    .filter((word) => word.includes('@'))
    .map((word) => word.replace(/^(mailto:|')|['.]$/g, ''));
  return [...new Set(addresses)];
}
