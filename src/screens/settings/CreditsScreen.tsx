import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useOpenLink} from '../../components/useOpenLink';

const DATA_SOURCES = [
  {
    name: 'tracks',
    icon: 'flag-checkered',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'places',
    icon: 'city-variant',
    url: 'https://www.geonames.org/about.html',
  },
  {
    name: 'timeZones',
    icon: 'clock-outline',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  {name: 'map', icon: 'map', url: 'https://maps.google.com/help/terms_maps/'},
] as const;

export function CreditsScreen() {
  const {t} = useTranslation();
  const openLink = useOpenLink();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('settings.credits')} leading="back" />}>
      <AppText color="textMuted">{t('settings.creditsIntroduction')}</AppText>
      <RowGroup>
        {DATA_SOURCES.map(({name, icon, url}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.sources.${name}.title`)}
            subtitle={t(`settings.sources.${name}.credit`)}
            trailing={<Icon name="open-in-new" size={18} color="textMuted" />}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
