export type LocationRoutes = {CitySearch: undefined};

export const locationScreens = null;
