/** @import { components } from './schema' */
import { api } from './client';

const signInConfig = { timeout: 10_000, invalidatesCache: false };

export const requestCode = (email) => api.post('/auth/code', { email }, signInConfig);

/** @returns {Promise<components['schemas']['TokenResponse']>} */
export const verifyCode = (email, code) => api.post('/auth/verify', { email, code }, signInConfig);

export const endSession = (token) =>
  api.post('/auth/sign-out', null, {
    ...signInConfig,
    headers: { Authorization: `Bearer ${token}` },
  });

/** @returns {Promise<components['schemas']['Account']>} */
export const fetchAccount = (token) =>
  api.get('/me', { ...signInConfig, headers: { Authorization: `Bearer ${token}` } });
