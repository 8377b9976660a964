import { MutationCache, QueryClient } from '@tanstack/react-query';
import { SessionEndedError } from '../auth';
import { showToast } from '../ui/toastStore';

export const queryClient = new QueryClient({
  mutationCache: new MutationCache({
    onError: (error, variables, result, mutation) => {
      if (mutation.meta?.silent || error instanceof SessionEndedError) return;
      showToast(error.message, { tone: 'danger' });
    },
  }),
  defaultOptions: {
    // Data stays for offline use until the app locks. A failure shows at once, with a retry button.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
    // The default network mode would hold an offline action and send it unasked later.
    mutations: { networkMode: 'always', retry: false, gcTime: 0 },
  },
});
