export const getPreviewResource = (ref) => ({ path: `/files/${ref}/preview` });

export const getFileTextResource = (ref) => ({ path: `/files/${ref}/text` });
