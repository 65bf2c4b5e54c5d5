import type {ReactNode} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SubmitButton} from '../../components/SubmitButton';
import {useDiscardGuard} from '../../forms/useDiscardGuard';
import {useSubmission} from '../../forms/useSubmission';
import {showToast} from '../../stores/feedback';

interface Props<Values extends FieldValues, Output> {
  kind: 'claim' | 'report';
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSend: (values: Output) => Promise<unknown>;
  children: ReactNode;
}

/** A screen that sends its form to the moderators, confirms that and closes. */
export function ModeratorForm<Values extends FieldValues, Output>({
  kind,
  title,
  form,
  onSend,
  children,
}: Props<Values, Output>) {
  const {t} = useTranslation();
  const closeSavedForm = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmission(form, async values => {
    await onSend(values);
    showToast(t(`trackDetail.${kind}.sent`));
    closeSavedForm();
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} leading="close" />}
      footer={
        <SubmitButton
          label={t(`trackDetail.${kind}.submit`)}
          submission={submission}
          offlineMessage={t(`trackDetail.${kind}.offline`)}
        />
      }>
      {children}
    </ScrollScreen>
  );
}
