import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {decideClaim, useClaimQueue} from '../../../api/moderation';
import type {Schemas} from '../../../api/types';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {ButtonRow} from '../../../components/ButtonRow';
import {QueryList} from '../../../components/QueryList';
import {ModerationButton} from '../ModerationButton';
import {PersonRow} from '../PersonRow';
import {TrackItemCard} from '../TrackItemCard';

function ContactDetail({label, text}: {label: string; text: string}) {
  return (
    <View>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <AppText selectable variant="secondary">
        {text}
      </AppText>
    </View>
  );
}

function ClaimCard({claim}: {claim: Schemas['Claim']}) {
  const {t} = useTranslation();
  const {track, claimant} = claim;
  const names = {name: track.name, person: claimant.displayName};
  const listedContact = [track.phone, track.email, track.website]
    .filter(Boolean)
    .join('\n');
  return (
    <TrackItemCard track={track}>
      {track.administrators.length > 0 && (
        <Banner
          icon="account-alert"
          message={t('moderation.claims.runBy', {
            names: track.administrators
              .map(item => item.displayName)
              .join(', '),
          })}
        />
      )}
      <Card isTinted>
        <PersonRow person={claimant} submittedAt={claim.createdAt} />
        <AppText variant="secondary">{claim.message}</AppText>
        <ContactDetail
          label={t('moderation.claims.contact')}
          text={claim.contact}
        />
        {listedContact !== '' && (
          <ContactDetail
            label={t('moderation.claims.listedContact')}
            text={listedContact}
          />
        )}
      </Card>
      <ButtonRow>
        <ModerationButton
          variant="secondary"
          icon="close"
          label={t('moderation.reject')}
          confirmation={{
            title: t('moderation.claims.rejectTitle'),
            message: t('moderation.claims.rejectMessage', names),
            confirmLabel: t('moderation.claims.rejectConfirm'),
            isDestructive: true,
          }}
          sendRequest={api => decideClaim(api, claim.id, 'rejection')}
          successMessage={t('moderation.claims.rejected')}
        />
        <ModerationButton
          icon="check"
          label={t('moderation.approve')}
          confirmation={{
            title: t('moderation.claims.approveTitle'),
            message: t('moderation.claims.approveMessage', names),
            confirmLabel: t('moderation.claims.approveConfirm'),
          }}
          sendRequest={api => decideClaim(api, claim.id, 'approval')}
          successMessage={t('moderation.claims.approved', names)}
        />
      </ButtonRow>
    </TrackItemCard>
  );
}

export function ClaimList() {
  const {t} = useTranslation();
  const query = useClaimQueue();
  return (
    <QueryList
      query={query}
      getKey={claim => claim.id}
      renderItem={claim => <ClaimCard claim={claim} />}
      offlineDetail={t('moderation.offline')}
      empty={{
        icon: 'account-check',
        title: t('moderation.claims.emptyTitle'),
        message: t('moderation.claims.emptyMessage'),
      }}
    />
  );
}
