/** Maps the query of a food request to `loading`, `done`, `busy` or `offline`. */
export function getRequestStatus({ isPending, isFetching, error }) {
  if (isPending || isFetching) {
    return 'loading';
  }
  if (error) {
    return error.reason === 'busy' ? 'busy' : 'offline';
  }
  return 'done';
}

export function isFailureStatus(status) {
  return status === 'offline' || status === 'busy';
}
