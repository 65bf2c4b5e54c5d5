import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {Button} from '../../../components/Button';
import {useDeviceServices} from '../../../contexts/DeviceServices';
import type {Coordinates} from '../../../domain/coordinates';
import {showToast} from '../../../stores/feedback';

interface Props {
  onLocated: (position: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

/** Gets a new fix, and leaves the origin of the list's distances unchanged. */
export function LocateButton({onLocated, style}: Props) {
  const {t} = useTranslation();
  const {location} = useDeviceServices();

  async function findPosition(): Promise<void> {
    if ((await location.requestPermission()) !== 'granted') {
      showToast(t('trackAdmin.position.locationDenied'), 'error');
      return;
    }
    const position = await location.getCurrentPosition();
    if (position) {
      onLocated(position);
    } else {
      showToast(t('trackAdmin.position.locationFailed'), 'error');
    }
  }

  const search = useMutation({mutationFn: findPosition});
  return (
    <Button
      variant="raised"
      isCompact
      icon="crosshairs-gps"
      label={t('location.useGps')}
      isLoading={search.isPending}
      onPress={() => search.mutate()}
      style={style}
    />
  );
}
