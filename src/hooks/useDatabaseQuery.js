import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/**
 * Returns the cached result of `read(connection)`, or undefined while it first loads. A write to
 * one of `tables` reads it again. A failure goes to the screen's error boundary.
 */
export function useDatabaseQuery({ tables, read, ...queryOptions }) {
  const { database } = useServices();
  const query = useQuery({
    queryFn: () => database.runQuery(read),
    meta: { tables },
    throwOnError: true,
    ...queryOptions,
  });
  return query.data;
}
