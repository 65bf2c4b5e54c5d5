import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {fieldLimits} from '../../../api/fieldLimits';
import type {Schemas} from '../../../api/types';
import {
  EMAIL_INPUT_PROPS,
  PHONE_INPUT_PROPS,
} from '../../../components/FormTextField';
import {Section} from '../../../components/Section';
import {spacing} from '../../../theme';
import {HoursField} from '../hours/HoursField';
import {PositionField} from '../position/PositionField';
import {ServicesField, TypeField} from './ChoiceFields';
import {MediaField} from './MediaField';
import {TrackTextField} from './TrackField';

const limits = fieldLimits.TrackUpdate;

function FieldGroup({title, children}: {title: string; children: ReactNode}) {
  return (
    <Section title={title} isProminent>
      <View style={styles.fields}>{children}</View>
    </Section>
  );
}

export function TrackFields({
  storedTrack,
}: {
  storedTrack: Schemas['TrackDetail'] | null;
}) {
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.fields}>
        <TrackTextField
          name="name"
          autoCapitalize="words"
          characterLimit={limits.name.maxLength}
        />
        <TypeField />
        <PositionField listsNearbyTracks={!storedTrack} />
        <TrackTextField
          name="description"
          multiline
          placeholder={t('trackAdmin.form.descriptionPlaceholder')}
          characterLimit={limits.description.maxLength}
        />
      </View>
      <FieldGroup title={t('trackAdmin.form.media')}>
        <MediaField kind="photo" storedKey={storedTrack?.photoKey ?? null} />
        <MediaField kind="video" storedKey={storedTrack?.videoKey ?? null} />
      </FieldGroup>
      <FieldGroup title={t('trackAdmin.form.riding')}>
        <TrackTextField
          name="priceText"
          icon="cash"
          placeholder={t('trackAdmin.form.pricePlaceholder')}
          characterLimit={limits.priceText.maxLength}
        />
        <HoursField />
        <TrackTextField
          name="hoursNote"
          placeholder={t('trackAdmin.form.hoursNotePlaceholder')}
          characterLimit={limits.hoursNote.maxLength}
        />
        <ServicesField />
        <TrackTextField
          name="photographer"
          icon="camera-outline"
          autoCapitalize="words"
          placeholder={t('trackAdmin.form.photographerPlaceholder')}
        />
      </FieldGroup>
      <FieldGroup title={t('trackAdmin.form.contact')}>
        <TrackTextField name="phone" {...PHONE_INPUT_PROPS} />
        <TrackTextField name="email" {...EMAIL_INPUT_PROPS} />
        <TrackTextField
          name="website"
          icon="web"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          placeholder={t('trackAdmin.form.websitePlaceholder')}
        />
      </FieldGroup>
    </>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.lg},
});
