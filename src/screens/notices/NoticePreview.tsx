import {useTranslation} from 'react-i18next';

import {NoticeCard} from '../../components/notices/NoticeCard';
import {Section} from '../../components/Section';
import {dropUnusedDays, type NoticeValues} from './useNoticeForm';

interface Props {
  trackName: string;
  values: NoticeValues;
}

export function NoticePreview({trackName, values}: Props) {
  const {t} = useTranslation();
  return (
    <Section title={t('notices.compose.preview')}>
      <NoticeCard
        showsTrackName
        isUnread
        notice={{
          ...dropUnusedDays(values),
          trackName,
          title: values.title.trim() || t('notices.compose.previewTitle'),
          body: values.body.trim() || t('notices.compose.previewBody'),
          sentAt: new Date().toISOString(),
          withdrawnAt: null,
          closureEndedAt: null,
        }}
      />
    </Section>
  );
}
