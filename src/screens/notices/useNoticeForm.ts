import {zodResolver} from '@hookform/resolvers/zod';
import {isEqual, isMatch} from 'lodash-es';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import {useApi} from '../../api/ApiContext';
import {fieldLimits} from '../../api/fieldLimits';
import {useSendNotice} from '../../api/notices';
import {CATEGORIES} from '../../components/notices/categories';
import {createTextRule} from '../../forms/rules';
import {useDiscardGuard} from '../../forms/useDiscardGuard';
import {useSubmission} from '../../forms/useSubmission';
import {syncCatalog} from '../../stores/catalog';
import {requestConfirmation, showToast} from '../../stores/feedback';
import {NO_DAYS} from './closureDays';

const noticeSchema = z.object({
  category: z.enum(CATEGORIES),
  title: createTextRule(fieldLimits.NoticeCreate.title),
  body: createTextRule(fieldLimits.NoticeCreate.body),
  firstDay: z.string().nullable(),
  lastDay: z.string().nullable(),
});

export type NoticeValues = z.infer<typeof noticeSchema>;

/** The form keeps the days when the category changes, but only a closure has them. */
export function dropUnusedDays(values: NoticeValues): NoticeValues {
  return values.category === 'closure' ? values : {...values, ...NO_DAYS};
}

export function useNoticeForm(
  trackId: string,
  initialText: Pick<NoticeValues, 'title' | 'body'>,
) {
  const {t} = useTranslation();
  const api = useApi();
  const send = useSendNotice(trackId);
  // Every attempt has the same id, so the server stores the notice once.
  const [id, setId] = useState(() => createUuid());
  const form = useForm<NoticeValues>({
    resolver: zodResolver(noticeSchema),
    defaultValues: {category: 'condition', ...initialText, ...NO_DAYS},
  });
  const closeSavedForm = useDiscardGuard(form.formState.isDirty);

  const submission = useSubmission(form, async values => {
    const body = {id, ...dropUnusedDays(values)};
    const isConfirmed =
      isEqual(body, send.variables) ||
      (await requestConfirmation({
        title: t('notices.compose.confirmTitle'),
        message: t('notices.compose.confirmMessage', {title: body.title}),
        confirmLabel: t('notices.compose.confirmAction'),
      }));
    if (!isConfirmed) {
      return;
    }
    const notice = await send.mutateAsync(body);
    syncCatalog(api);
    if (send.isError && !isMatch(notice, body)) {
      // An attempt that seemed to fail was stored, before the user edited the form.
      setId(createUuid());
      return;
    }
    showToast(t('notices.compose.sent'));
    closeSavedForm();
  });

  return {
    form,
    submission,
    wasEarlierVersionSent: send.isSuccess && send.data.id !== id,
  };
}
