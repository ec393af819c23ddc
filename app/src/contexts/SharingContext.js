import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext.js';

export const SHARES_QUERY_KEY = ['shares'];

export function SharingProvider({ children }) {
  const { sync } = useServices();
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
  );

  useEffect(
    () => sync.addPullListener(({ shares }) => queryClient.setQueryData(SHARES_QUERY_KEY, shares)),
    [sync, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
