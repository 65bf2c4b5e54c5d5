export const trackDetail = {};
