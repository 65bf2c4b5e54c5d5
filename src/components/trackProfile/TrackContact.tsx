import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';
import {ListRow} from '../ListRow';
import {RowGroup} from '../RowGroup';
import {Section} from '../Section';
import {useOpenLink} from '../useOpenLink';
import {type ContactDetails, getContactLinks} from './contactLinks';

const CONTACT_ICONS = {phone: 'phone', email: 'email', website: 'web'} as const;

export function TrackContact({track}: {track: ContactDetails}) {
  const {t} = useTranslation();
  const openLink = useOpenLink();
  const links = getContactLinks(track);

  if (links.length === 0) {
    return null;
  }
  return (
    <Section title={t('trackDetail.contact.title')} isProminent>
      <RowGroup isTinted>
        {links.map(({kind, text, url}) => (
          <ListRow
            key={kind}
            icon={CONTACT_ICONS[kind]}
            title={text}
            trailing={
              <AppText
                variant="secondaryStrong"
                color="primary"
                maxFontSizeMultiplier={1.3}>
                {t(`trackDetail.contact.${kind}`)}
              </AppText>
            }
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
