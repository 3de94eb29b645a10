/** @import { components } from './schema' */
import { api } from './client';

export const getTemplatesResource = () => ({ path: '/templates' });

export const getTemplateResource = (id) => ({ path: `/templates/${id}` });

/** @param {components['schemas']['TemplateCreate']} template */
export const createTemplate = (template) => api.post('/templates', template);

/** @param {components['schemas']['TemplateUpdate']} changes */
export const updateTemplate = (id, changes) => api.patch(`/templates/${id}`, changes);

export const deleteTemplate = (id) => api.delete(`/templates/${id}`);

export const restoreTemplate = (id) => api.post(`/templates/${id}/restore`);
