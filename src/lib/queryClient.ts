import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default waits for a timer, which puts a frame between a saved change and the screen.
notifyManager.setScheduler(queueMicrotask);

// The data is on the device and only the app changes it, so it never goes stale or needs a network.
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            networkMode: 'always',
            staleTime: Infinity,
            retry: false,
            refetchOnWindowFocus: false,
        },
        mutations: { networkMode: 'always', gcTime: 0 },
    },
});
