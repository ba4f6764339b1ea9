import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { auth } from '@/lib/services/auth';
import { ENDPOINTS } from '@/types/api';

import { queryKeys } from './queries';

export { passkeysAvailable } from '@/lib/services/auth/passkeys';

export const useAddressForm = (email: string) =>
  useForm({ resolver: zodResolver(ENDPOINTS.startCode.input), defaultValues: { email } });

export const useCodeForm = (email: string) =>
  useForm({ resolver: zodResolver(ENDPOINTS.verifyCode.input), defaultValues: { email, code: '' } });

/** Keyed as history, so that it is read again when the phone goes back to another account. */
export const useOwnerAddress = () =>
  useQuery({ queryKey: queryKeys.history('address'), queryFn: auth.ownerAddress, gcTime: 0 }).data;

export const useSendCode = () => useMutation({ mutationFn: auth.sendCode });
export const useCodeSignIn = () => useMutation({ mutationFn: auth.signInWithCode });
export const usePasskeySignIn = () => useMutation({ mutationFn: auth.signInWithPasskey });
export const useChooseOldHistory = () => useMutation({ mutationFn: auth.chooseOldHistory });
export const useAddPasskey = () => useMutation({ mutationFn: auth.addPasskey });
export const useSignOut = () => useMutation({ mutationFn: auth.signOut });
export const useDeleteAccount = () => useMutation({ mutationFn: auth.deleteAccount });
