import { createContext, useContext, useState } from 'react';
import { createDatabase } from '../db/database';

const ServicesContext = createContext(null);

/** Provides the entry point's `services`, with `database` in place of `openDatabase`. */
export function ServicesProvider({ services: { openDatabase, ...services }, children }) {
  const [value] = useState(() => ({ ...services, database: createDatabase(openDatabase) }));
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

export function useServices() {
  return useContext(ServicesContext);
}
