import {type Place, splitPlaceLabel} from '../../domain/places';
import type {IconName} from '../Icon';
import {ListRow} from '../ListRow';
import {RowGroup} from '../RowGroup';

interface Props {
  places: Place[];
  icon?: IconName;
  onSelect: (place: Place) => void;
}

export function PlaceList({
  places,
  icon = 'map-marker-outline',
  onSelect,
}: Props) {
  return (
    <RowGroup>
      {places.map(place => {
        const {name, area} = splitPlaceLabel(place.label);
        return (
          <ListRow
            key={`${place.label} ${place.lat} ${place.lng}`}
            icon={icon}
            title={name}
            subtitle={area || undefined}
            trailing={null}
            onPress={() => onSelect(place)}
          />
        );
      })}
    </RowGroup>
  );
}
