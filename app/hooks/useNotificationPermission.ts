import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/app/context/ServicesContext';

const QUERY_KEY = ['notificationPermission'];

/** `permission` is undefined during the first read, and is read again on return from the settings. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });
  const { mutate: requestPermission, isPending: isRequesting } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (answer) => queryClient.setQueryData(QUERY_KEY, answer),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return { permission, requestPermission, isRequesting };
}
