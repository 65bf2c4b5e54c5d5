import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../api/connectivity';
import {changeTrackStatus, setRatingVisibility} from '../../api/moderation';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {ModerationButton} from './ModerationButton';

interface Props {
  track: Schemas['ModerationTrack'];
}

/** Reject and Approve, for a pending track. */
export function ReviewButtons({
  track: {id, name},
  rejectVariant,
}: Props & {rejectVariant: 'secondary' | 'raised'}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <ButtonRow>
      <Button
        variant={rejectVariant}
        isCompact
        icon="close"
        label={t('moderation.reject')}
        disabled={isOffline}
        onPress={() => navigation.navigate('RejectTrack', {trackId: id, name})}
      />
      <ModerationButton
        icon="check"
        label={t('moderation.approve')}
        confirmation={{
          title: t('moderation.pending.approveTitle', {name}),
          message: t('moderation.pending.approveMessage'),
          confirmLabel: t('moderation.pending.approveConfirm'),
        }}
        sendRequest={api => changeTrackStatus(api, id, 'approval')}
        successMessage={t('moderation.pending.approved', {name})}
      />
    </ButtonRow>
  );
}

export function ArchiveButton({
  track: {id, name},
  variant,
}: Props & {variant: 'primary' | 'dangerText'}) {
  const {t} = useTranslation();
  return (
    <ModerationButton
      variant={variant}
      icon="archive-arrow-down"
      label={t('moderation.track.archive')}
      confirmation={{
        title: t('moderation.track.archiveTitle', {name}),
        message: t('moderation.track.archiveMessage'),
        confirmLabel: t('moderation.track.archiveConfirm'),
        isDestructive: true,
      }}
      sendRequest={api => changeTrackStatus(api, id, 'archival')}
      successMessage={t('moderation.track.archived', {name})}
    />
  );
}

export function RestoreButton({track: {id, name}}: Props) {
  const {t} = useTranslation();
  return (
    <ModerationButton
      icon="archive-arrow-up"
      label={t('moderation.track.restore')}
      sendRequest={api => changeTrackStatus(api, id, 'restoration')}
      successMessage={t('moderation.track.restored', {name})}
    />
  );
}

export function RatingVisibilityButton({
  rating: {id, hidden},
  variant,
}: {
  rating: Schemas['Rating'];
  variant: 'primary' | 'text';
}) {
  const {t} = useTranslation();
  return (
    <ModerationButton
      variant={variant}
      icon={hidden ? 'eye' : 'eye-off'}
      label={t(`moderation.ratings.${hidden ? 'unhide' : 'hide'}`)}
      sendRequest={api => setRatingVisibility(api, id, {hidden: !hidden})}
      successMessage={t(`moderation.ratings.${hidden ? 'unhidden' : 'hidden'}`)}
    />
  );
}
