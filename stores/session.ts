import { create } from 'zustand';

export const useSession = create<{ status: 'loading' | 'signed_out' | 'signed_in'; userId: string | null }>(
  () => ({ status: 'signed_in', userId: null }),
);
