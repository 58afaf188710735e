import {QueryClient} from '@tanstack/react-query';

/**
 * Online calls fail at once without signal, instead of pausing or retrying, so
 * that the screen can say why and offer Retry.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      // A mutation's variables can hold a password, so none outlives its screen.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
