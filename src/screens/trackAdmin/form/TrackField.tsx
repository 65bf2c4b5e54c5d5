import {type ReactNode, useContext} from 'react';
import {useFormContext, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FieldError} from '../../../components/FieldError';
import {FormTextField} from '../../../components/FormTextField';
import {Section} from '../../../components/Section';
import type {TextFieldProps} from '../../../components/TextField';
import type {TrackFieldName, TrackFormValues} from './trackFormValues';
import {FieldViewsContext} from './useScrollToError';

interface Props {
  name: TrackFieldName;
  children: ReactNode;
}

function ScrollTarget({name, children}: Props) {
  const fieldViews = useContext(FieldViewsContext);
  return (
    <View
      collapsable={false}
      ref={view => {
        fieldViews.set(name, view);
      }}>
      {children}
    </View>
  );
}

/** The label and the error of a control that is not a text input. */
export function TrackField({name, children}: Props) {
  const {t} = useTranslation();
  const {errors} = useFormState<TrackFormValues>({name});
  return (
    <ScrollTarget name={name}>
      <Section title={t(`trackAdmin.fields.${name}`)}>
        <FieldError message={errors[name]?.message} />
        {children}
      </Section>
    </ScrollTarget>
  );
}

export function TrackTextField({
  name,
  ...inputProps
}: Omit<TextFieldProps, 'label'> & {name: TrackFieldName}) {
  const {t} = useTranslation();
  const {control} = useFormContext<TrackFormValues>();
  return (
    <ScrollTarget name={name}>
      <FormTextField
        control={control}
        name={name}
        label={t(`trackAdmin.fields.${name}`)}
        {...inputProps}
      />
    </ScrollTarget>
  );
}
