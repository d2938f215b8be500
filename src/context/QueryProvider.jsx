import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

// Database reads must run offline, and retries would multiply the food service's timeout.
const DEFAULT_OPTIONS = {
  queries: { networkMode: 'always', retry: false, staleTime: Infinity },
  mutations: { networkMode: 'always' },
};

export default function QueryProvider({ children }) {
  const [client] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
