export function buildMember(displayName, fields) {
  const id = displayName.split(' ')[0].toLowerCase();
  return {
    id,
    displayName,
    email: `${id}@example.com`,
    kind: 'staff',
    status: 'active',
    superiorId: 'maya',
    isOwner: false,
    isAdmin: false,
    invite: null,
    ...fields,
  };
}

export const MAYA = buildMember('Maya Chen', { superiorId: null, isOwner: true, isAdmin: true });
export const LIAM = buildMember('Liam Okafor');
export const MIA = buildMember('Mia Torres', { superiorId: 'liam' });
export const PRIYA = buildMember('Priya Shah');
