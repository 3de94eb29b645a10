/**
 * Orders `staff` depth first, each with its `depth` and direct `reportCount`. Siblings keep their
 * order, and the reports beneath a member in `collapsedIds` are left out.
 */
export function flattenReportingTree(staff, collapsedIds) {
  const reportsBySuperior = new Map(staff.map(({ id }) => [id, []]));
  const roots = [];
  for (const member of staff) (reportsBySuperior.get(member.superiorId) ?? roots).push(member);

  function listBranch(member, depth) {
    const reports = reportsBySuperior.get(member.id);
    const row = { ...member, depth, reportCount: reports.length };
    if (collapsedIds.includes(member.id)) return [row];
    return [row, ...reports.flatMap((report) => listBranch(report, depth + 1))];
  }
  return roots.flatMap((member) => listBranch(member, 0));
}

const foldText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The members whose name or email holds every word of `query`, ignoring case and accents. */
export function searchMembers(members, query) {
  const words = foldText(query).split(/\s+/);
  return members.filter(({ displayName, email }) => {
    const text = foldText(`${displayName} ${email}`);
    return words.every((word) => text.includes(word));
  });
}
