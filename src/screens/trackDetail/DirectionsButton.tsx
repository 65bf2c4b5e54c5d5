import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {useOpenLink} from '../../components/useOpenLink';
import {useDeviceServices} from '../../contexts/DeviceServices';
import type {Coordinates} from '../../domain/coordinates';
import {getDirectionsUrls} from '../../domain/directions';

/** Opens the phone's map app, or the browser when it has none. */
export function DirectionsButton({destination}: {destination: Coordinates}) {
  const {t} = useTranslation();
  const {links} = useDeviceServices();
  const openLink = useOpenLink();
  const {mapAppUrl, browserUrl} = getDirectionsUrls(
    destination,
    links.mapScheme,
  );
  return (
    <Button
      icon="directions"
      label={t('trackDetail.directions')}
      onPress={() => links.openUrl(mapAppUrl).catch(() => openLink(browserUrl))}
    />
  );
}
