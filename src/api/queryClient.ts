import {QueryClient} from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Stored queries must stay in memory, or the next write would drop them.
    // A failure shows Retry at once, so that a timeout is not waited out twice.
    queries: {gcTime: Infinity, retry: false},
    // A write fails while offline. It is never queued and sent later unseen.
    mutations: {networkMode: 'always', gcTime: 0},
  },
});
