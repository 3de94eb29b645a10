export const ROLE_DETAILS = {
  manage: { icon: 'shield-account-outline', description: 'Edit, move, delete and control access' },
  edit: { icon: 'pencil-outline', description: 'Add, change and share documents' },
  view: { icon: 'eye-outline', description: 'Read, comment and follow' },
};
