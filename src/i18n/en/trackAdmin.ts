export const trackAdmin = {};
