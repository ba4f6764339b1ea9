import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { failureOf, type PoseListener } from '@/lib/services/camera/camera';

import { queryKeys } from './queries';

/** Loads the platform's model once for the life of the app. A failed load is tried again at the next mount. */
export function usePoseModel<Model>(load: () => Promise<Model>, onFailure: PoseListener['onFailure']) {
  const { data, error, isFetching } = useQuery({
    queryKey: queryKeys.device('pose-model'),
    queryFn: load,
    gcTime: Infinity,
    structuralSharing: false,
  });
  useEffect(() => {
    if (error && !isFetching) onFailure(failureOf('model', error));
  }, [error, isFetching, onFailure]);
  return data;
}
