import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {formatCoordinates} from '../../../domain/coordinateText';
import type {StackScreenProps} from '../../../navigation/routes';
import {TrackField} from '../form/TrackField';
import type {TrackFormValues} from '../form/trackFormValues';
import {NearbyTracks} from '../../../components/trackAdmin/NearbyTracks';
import {PinMapPreview} from '../../../components/trackAdmin/PinMap';

type FormRoute = StackScreenProps<'AddTrack' | 'EditTrack'>['route'];

export function PositionField({
  listsNearbyTracks,
}: {
  listsNearbyTracks: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute<FormRoute>();
  const {control, setValue} = useFormContext<TrackFormValues>();
  const position = useController({control, name: 'position'}).field.value;
  const type = useWatch({control, name: 'type'});
  const pickedPosition = route.params?.pickedPosition;

  useEffect(() => {
    if (pickedPosition) {
      setValue('position', pickedPosition, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }, [pickedPosition, setValue]);

  return (
    <TrackField name="position">
      <Card isFlush>
        {position && <PinMapPreview type={type} position={position} />}
        <ListRow
          icon="map-marker"
          title={t(`trackAdmin.position.${position ? 'change' : 'choose'}`)}
          subtitle={
            position
              ? formatCoordinates(position)
              : t('trackAdmin.position.hint')
          }
          onPress={() =>
            navigation.navigate('PickPosition', {
              formRouteKey: route.key,
              type,
              position,
            })
          }
        />
      </Card>
      {position && listsNearbyTracks && (
        <NearbyTracks position={position} hint={t('trackAdmin.nearby.hint')} />
      )}
    </TrackField>
  );
}
