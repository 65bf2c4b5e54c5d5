import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../i18n/errorMessages';
import {Banner} from './Banner';
import {EmptyState} from './EmptyState';
import {SkeletonCards} from './Skeleton';

interface Props {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  /** Reports the problem in one line, for a query that fills only a section. */
  isInline?: boolean;
}

/** The loading, offline and error states of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <SkeletonCards />,
  isInline = false,
}: Props) {
  const {t} = useTranslation();
  if (query.isFetching || !(query.isPaused || query.error)) {
    return skeleton;
  }

  const problem = query.isPaused
    ? ({
        icon: 'cloud-off-outline',
        title: t('common.offlineTitle'),
        message: t('common.loadsWhenOnline'),
      } as const)
    : ({
        icon: 'alert-circle-outline',
        title: t('common.loadFailed'),
        message: getErrorMessage(query.error),
        action: {label: t('common.retry'), onPress: () => query.refetch()},
      } as const);

  return isInline ? (
    <Banner tone={query.isPaused ? 'neutral' : 'error'} {...problem} />
  ) : (
    <EmptyState {...problem} />
  );
}
