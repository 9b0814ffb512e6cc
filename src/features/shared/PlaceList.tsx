import type { ReactElement } from 'react';
import { formatCoordinates } from '@/core/base/format';
import type { Place } from '@/core/places/place';
import type { IconName } from '@/ui/Icon';
import { ListItem } from '@/ui/ListItem';

const KIND_NAMES: Record<Place['kind'], string> = {
  city: 'Town centre',
  zip: 'ZIP code',
  airport: 'Airport',
  venue: 'Venue',
  coordinates: 'Coordinates',
};

interface Props {
  places: Place[];
  icon: IconName;
  disabled?: boolean;
  onPick: (place: Place) => unknown;
}

export function PlaceList({ places, icon, disabled, onPick }: Props): ReactElement[] {
  return places.map((place) => (
    <ListItem
      key={place.id}
      covers
      icon={icon}
      title={place.label}
      detail={place.note ?? `${KIND_NAMES[place.kind]} · ${formatCoordinates(place)}`}
      disabled={disabled}
      onPress={() => onPick(place)}
    />
  ));
}
