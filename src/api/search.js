export const getSearchResource = (params) => ({ path: '/search', params, isPersisted: false });
