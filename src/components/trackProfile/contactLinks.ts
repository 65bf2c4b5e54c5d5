import type {Schemas} from '../../api/types';

export type ContactDetails = Partial<
  Pick<Schemas['TrackDetail'], 'phone' | 'email' | 'website'>
>;

interface ContactLink {
  kind: keyof ContactDetails;
  text: string;
  url: string;
}

/** In "+44 (0)20 ...", the 0 is dialled only without the country code. */
const OPTIONAL_TRUNK_PREFIX = /^(\+[\d\s]+)\(0\)/;

function getPhoneUrl(phone: string): string {
  const number = phone.replace(OPTIONAL_TRUNK_PREFIX, '$1');
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

/** Encoding stops an address with "?" or "&" from adding mail headers. */
function getEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

function getHostName(website: string): string {
  return website.replace(/^https?:\/\/(www\.)?|[/?#].*$/gi, '');
}

export function getContactLinks({
  phone,
  email,
  website,
}: ContactDetails): ContactLink[] {
  const links: ContactLink[] = [];
  if (phone) {
    links.push({kind: 'phone', text: phone, url: getPhoneUrl(phone)});
  }
  if (email) {
    links.push({kind: 'email', text: email, url: getEmailUrl(email)});
  }
  if (website) {
    links.push({kind: 'website', text: getHostName(website), url: website});
  }
  return links;
}
