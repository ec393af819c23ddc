import { QueryClientProvider } from '@tanstack/react-query';

import { useServices } from './ServicesContext.js';

export function SharingProvider({ children }) {
  const { queryClient } = useServices().sharingCache;
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
