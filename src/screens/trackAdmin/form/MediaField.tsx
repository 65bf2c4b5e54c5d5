import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {findExceededLimit, type MediaKind} from '../../../api/uploads';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useDeviceServices} from '../../../contexts/DeviceServices';
import {spacing} from '../../../theme';
import {ButtonRow} from '../../../components/ButtonRow';
import {MEDIA_ICONS, MediaPreview} from './MediaPreview';
import {TrackField} from './TrackField';
import type {MediaChange, TrackFormValues} from './trackFormValues';

interface Props {
  kind: MediaKind;
  storedKey: string | null;
}

export function MediaField({kind, storedKey}: Props) {
  const {t} = useTranslation();
  const {mediaPicker} = useDeviceServices();
  const {setError, clearErrors} = useFormContext<TrackFormValues>();
  const {field} = useController<TrackFormValues, MediaKind>({name: kind});
  const source = field.value === 'removed' ? null : (field.value ?? storedKey);
  const secondAction = field.value && storedKey ? 'undo' : 'remove';

  function setChange(change: MediaChange): void {
    clearErrors(kind);
    field.onChange(change);
  }

  async function pickFile(): Promise<void> {
    try {
      const file = await mediaPicker.pickMedia(kind);
      const errorCode = file && findExceededLimit(kind, file);
      if (errorCode) {
        setError(kind, {message: t(`errors.codes.${errorCode}`)});
      } else if (file) {
        setChange(file);
      }
    } catch {
      setError(kind, {message: t('trackAdmin.media.pickFailed')});
    }
  }

  return (
    <TrackField name={kind}>
      <Card isFlush>
        {source ? (
          <MediaPreview kind={kind} source={source} />
        ) : (
          <ListRow
            icon={MEDIA_ICONS[kind]}
            title={t(`trackAdmin.media.${kind}.add`)}
            subtitle={t(`trackAdmin.media.${kind}.limits`)}
            trailing={<Icon name="plus" />}
            onPress={pickFile}
          />
        )}
        {(field.value || storedKey) && (
          <View style={styles.actions}>
            <ButtonRow>
              {source && (
                <Button
                  variant="secondary"
                  isCompact
                  icon="swap-horizontal"
                  label={t('trackAdmin.media.replace')}
                  aria-label={t(`trackAdmin.media.${kind}.replace`)}
                  onPress={pickFile}
                />
              )}
              <Button
                variant="secondary"
                isCompact
                icon={secondAction === 'undo' ? 'undo' : 'trash-can-outline'}
                label={t(`trackAdmin.media.${secondAction}`)}
                aria-label={t(`trackAdmin.media.${kind}.${secondAction}`)}
                onPress={() => setChange(field.value ? null : 'removed')}
              />
            </ButtonRow>
          </View>
        )}
      </Card>
    </TrackField>
  );
}

const styles = StyleSheet.create({
  actions: {padding: spacing.md},
});
