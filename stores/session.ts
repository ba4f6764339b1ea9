import { create } from 'zustand';

export const useSession = create<{ status: 'loading' | 'signed_out' | 'signed_in' }>(() => ({
  status: 'signed_in',
}));
