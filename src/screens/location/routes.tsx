import {Stack} from '../../navigation/Stack';
import {CitySearchScreen} from './CitySearchScreen';
import type {GpsProblem} from './useGpsChoice';

export type LocationRoutes = {
  CitySearch: {gpsProblem?: GpsProblem} | undefined;
};

export const locationScreens = (
  <Stack.Screen name="CitySearch" component={CitySearchScreen} />
);
