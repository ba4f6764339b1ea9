import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { exportAs } from '@/lib/services/export';
import { removeSharedFiles, shareFile } from '@/lib/services/share';
import { useAuth } from '@/stores/auth';

import { useToday } from './use-today';

export function useExport() {
  const today = useToday();
  return useMutation({
    mutationFn: (format: keyof typeof exportAs) => exportAs[format](today).then(shareFile),
  });
}

/** An export holds a whole history, so the app's copy outlasts neither the launch nor the sign-in that made it. */
export function useSharedFilesRemoved(): void {
  const userId = useAuth((state) => state.userId);
  const { mutate: remove } = useMutation({ mutationFn: async () => removeSharedFiles() });
  useEffect(() => remove(), [remove, userId]);
}
