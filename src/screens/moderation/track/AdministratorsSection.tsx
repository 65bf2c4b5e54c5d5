import {useTranslation} from 'react-i18next';

import {removeAdministrator} from '../../../api/moderation';
import type {Schemas} from '../../../api/types';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {ModerationButton} from '../ModerationButton';
import {PersonRow} from '../PersonRow';
import {AssignAdministratorForm} from './AssignAdministratorForm';

interface Props {
  track: Schemas['ModerationTrack'];
}

function RemoveButton({
  track,
  person,
}: Props & {person: Schemas['UserContact']}) {
  const {t} = useTranslation();
  const names = {name: track.name, person: person.displayName};
  return (
    <ModerationButton
      variant="dangerText"
      label={t('moderation.administrators.remove')}
      aria-label={t('moderation.administrators.removeLabel', names)}
      confirmation={{
        title: t('moderation.administrators.removeTitle', names),
        message: t('moderation.administrators.removeMessage', names),
        confirmLabel: t('moderation.administrators.removeConfirm'),
        isDestructive: true,
      }}
      sendRequest={api => removeAdministrator(api, track.id, person.id)}
      successMessage={t('moderation.administrators.removed', names)}
    />
  );
}

export function AdministratorsSection({track}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <Section title={t('moderation.administrators.title')} isProminent>
        <Card>
          {track.administrators.length === 0 && (
            <AppText variant="secondary" color="textMuted">
              {t('moderation.administrators.none')}
            </AppText>
          )}
          {track.administrators.map(person => (
            <PersonRow
              key={person.id}
              person={person}
              trailing={<RemoveButton track={track} person={person} />}
            />
          ))}
        </Card>
      </Section>
      <AssignAdministratorForm trackId={track.id} />
    </>
  );
}
