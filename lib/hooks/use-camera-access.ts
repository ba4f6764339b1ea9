import { useMutation, useQuery } from '@tanstack/react-query';
import { Camera, PermissionStatus } from 'expo-camera';

import { queryClient, queryKeys } from './queries';

const queryKey = queryKeys.device('camera-access');

/** The camera permission, read again on each return from Settings. */
export function useCameraAccess() {
  const { data, isFetched, refetch } = useQuery({
    queryKey,
    queryFn: Camera.getCameraPermissionsAsync,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
  const request = useMutation({
    mutationFn: Camera.requestCameraPermissionsAsync,
    onSuccess: (answer) => queryClient.setQueryData(queryKey, answer),
  });
  return {
    known: isFetched,
    granted: data?.granted ?? false,
    refused: data?.status === PermissionStatus.DENIED,
    canAsk: !data || (!data.granted && data.canAskAgain),
    request,
    reread: refetch,
  };
}
