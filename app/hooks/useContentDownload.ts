import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/app/context/AccountContext';
import { getContentState } from '@/app/db/contentRepository';
import { contentState } from '@/app/db/schema/content';
import { MS_PER_MINUTE } from '@/app/domain/time';
import { downloadContent } from '@/app/sync/syncContent';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useEntitlement } from './useEntitlement';

const STALE_TIME_MS = 15 * MS_PER_MINUTE;

export interface ContentDownloadState {
  status: 'locked' | 'downloading' | 'failed' | 'finished';
  retry: () => void;
}

/** Returns whether this device has completed a download, or undefined during the first read. */
export function useHasContent(): boolean | undefined {
  return useDatabaseQuery({
    key: ['hasContent'],
    tables: [contentState],
    read: async (db) => (await getContentState(db)).version !== null,
  });
}

/** Refreshes the cache in the background when the calling screen gains focus. */
export function useContentDownload(): ContentDownloadState {
  const { database, api } = useAccount();
  const { isPro } = useEntitlement();
  const isFocused = useIsFocused();
  const { isPending, isFetching, isError, refetch } = useQuery({
    queryKey: ['contentDownload'],
    queryFn: () => downloadContent(database, api, new Date()).then(() => null),
    enabled: isPro && isFocused,
    staleTime: STALE_TIME_MS,
  });

  const retry = () => void refetch();
  if (!isPro) return { status: 'locked', retry };
  if (isPending || isFetching) return { status: 'downloading', retry };
  return { status: isError ? 'failed' : 'finished', retry };
}
