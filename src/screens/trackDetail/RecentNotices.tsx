import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useTrackNotices} from '../../api/notices';
import {Button} from '../../components/Button';
import {NoticeCard} from '../../components/notices/NoticeCard';
import {QueryFallback} from '../../components/QueryFallback';
import {Section} from '../../components/Section';
import {SkeletonCards} from '../../components/Skeleton';

const INITIAL_NOTICE_COUNT = 2;

export function RecentNotices({trackId}: {trackId: string}) {
  const {t} = useTranslation();
  const noticesQuery = useTrackNotices(trackId);
  const [isExpanded, setIsExpanded] = useState(false);
  const notices = noticesQuery.data ?? [];
  const hasFailed = !noticesQuery.data && noticesQuery.isError;

  // Most tracks have no notices, so the section has no loading or empty state.
  if (notices.length === 0 && !hasFailed) {
    return null;
  }
  const visibleNotices = isExpanded
    ? notices
    : notices.slice(0, INITIAL_NOTICE_COUNT);
  return (
    <Section title={t('trackDetail.notices.title')} isProminent>
      {hasFailed && (
        <QueryFallback
          query={noticesQuery}
          skeleton={<SkeletonCards count={1} isTinted />}
          isInline
        />
      )}
      {visibleNotices.map(notice => (
        <NoticeCard key={notice.id} notice={notice} isTinted />
      ))}
      {visibleNotices.length < notices.length && (
        <Button
          variant="text"
          isCompact
          label={t('trackDetail.notices.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
