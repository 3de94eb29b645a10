import { describeRevokedShares } from '../../components/shares/describeShare';
import { formatNames, ROLE_LABELS } from '../../formatting/text';

/**
 * One sentence for each side effect of lowering the role of the member called `name` to `role`.
 * Without `role`, the grant is revoked.
 */
export function listGrantEffects({ affectedMembers, revokedShareCount }, name, role) {
  const names = formatNames(affectedMembers);
  const cascade = role
    ? `The access that ${names} got through ${name} also drops to ${ROLE_LABELS[role]}.`
    : `${names} will lose the access that came through ${name}.`;
  return [
    affectedMembers.length > 0 && cascade,
    revokedShareCount > 0 && describeRevokedShares(revokedShareCount),
  ].filter(Boolean);
}
