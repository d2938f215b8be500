import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { DEVICE_STATE_OPTIONS } from '../constants/queries';
import { useServices } from '../context/ServicesContext';

const QUERY_KEY = ['notificationPermission'];

/** Returns `granted`, `denied` or `undetermined`, checked again on each return to the app. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifier.permission(),
    ...DEVICE_STATE_OPTIONS,
  }).data;
}

export function useRequestNotificationPermission() {
  const { notifier, crashReporter } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
    onError: (error) => crashReporter.reportError(error),
  }).mutate;
}
