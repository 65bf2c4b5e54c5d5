import {SHEET_OPTIONS, Stack} from '../../navigation/Stack';
import {FiltersScreen} from './filters/FiltersScreen';

export type TrackRoutes = {Filters: undefined};

export const trackScreens = (
  <Stack.Screen
    name="Filters"
    component={FiltersScreen}
    options={SHEET_OPTIONS}
  />
);
