import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {renderScreen} from '../../../../dev/testing/renderScreen';
import {MADRID} from '../../../../dev/testing/trackFactories';
import {choosePlace} from '../../../stores/location';
import {DistanceSlider} from './DistanceSlider';

test.each([
  ['km', null, 'decrement', '500 km'],
  ['mi', null, 'decrement', '310 mi'],
  ['km', 500, 'increment', 'Any'],
  ['km', 5, 'decrement', '5 km'],
])(
  'in %s from %s, a screen reader’s %s gives %s',
  async (units, initialKm, actionName, text) => {
    function SliderScreen() {
      const [maxDistanceKm, setMaxDistanceKm] = useState(initialKm);
      return (
        <DistanceSlider
          maxDistanceKm={maxDistanceKm}
          onChange={setMaxDistanceKm}
        />
      );
    }
    choosePlace({...MADRID, label: 'Madrid, Spain'});
    await renderScreen(SliderScreen, {profile: {units}});
    const slider = screen.getByRole('adjustable', {name: 'Maximum distance'});

    fireEvent(slider, 'accessibilityAction', {nativeEvent: {actionName}});

    expect(slider).toHaveAccessibilityValue({text});
  },
);
