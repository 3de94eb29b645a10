import { api } from './client';

// These end the session, so a refetch would only be refused.
const sessionEndingConfig = { invalidatesCache: false };

export const changeDisplayName = (displayName) => api.patch('/me/membership', { displayName });

export const endAllSessions = () => api.delete('/me/sessions', sessionEndingConfig);

export const deleteAccount = () => api.delete('/me', sessionEndingConfig);
