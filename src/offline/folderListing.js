const COMPARATORS = {
  name: (left, right) => left.title.localeCompare(right.title, undefined, { numeric: true }),
  updated: (left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt),
};

/** The saved rows of a folder, as `GET /folders/{id}` would list them for the query string. */
export function rearrangeListing(listing, query) {
  const params = new URLSearchParams(query);
  const compareItems = COMPARATORS[params.get('sort') ?? 'updated'];
  const sign = params.get('direction') === 'asc' ? 1 : -1;
  const types = params.has('foldersOnly') ? ['folder'] : ['folder', 'document'];
  const items = types.flatMap((type) =>
    listing.items
      .filter((item) => item.type === type)
      .sort((left, right) => sign * compareItems(left, right)),
  );
  // A cursor belongs to one order.
  return { ...listing, items, nextCursor: null };
}
