export const getPreviewResource = (ref) => ({ path: `/files/${ref}/preview` });

export const getFileTextResource = (ref) => ({ path: `/files/${ref}/text` });

export const getMatchesResource = (ref, query) => ({
  path: `/files/${ref}/matches`,
  params: { q: query },
  isPersisted: false,
});

export const getPageImagePath = (ref, pageNumber, width) =>
  `/files/${ref}/pages/${pageNumber}?width=${width}`;

export const getOriginalFilePath = (ref) => `/files/${ref}`;
