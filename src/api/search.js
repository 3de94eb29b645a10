/** @import { components } from './schema' */
import { api } from './client';

export const getSearchResource = (params) => ({ path: '/search', params, isPersisted: false });

export const getRecentlyViewedResource = () => ({ path: '/recently-viewed' });

export const getSavedSearchesResource = () => ({ path: '/saved-searches' });

/**
 * Returns the existing search if the same one is already saved.
 * @param {components['schemas']['SavedSearchRequest']} body
 * @returns {Promise<components['schemas']['SavedSearchResponse']>}
 */
export const createSavedSearch = (body) => api.post('/saved-searches', body);

export const deleteSavedSearch = (id) => api.delete(`/saved-searches/${id}`);

export const markMatchesRead = (id) => api.post(`/saved-searches/${id}/read`);
