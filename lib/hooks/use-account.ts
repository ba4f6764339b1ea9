import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { account } from '@/lib/services/account';
import { ENDPOINTS } from '@/types/api';

import { queryKeys } from './queries';

export { passkeysAvailable } from '@/lib/services/account/passkeys';

export const useAddressForm = (email: string) =>
  useForm({ resolver: zodResolver(ENDPOINTS.startCode.input), defaultValues: { email } });

export const useCodeForm = (email: string) =>
  useForm({ resolver: zodResolver(ENDPOINTS.verifyCode.input), defaultValues: { email, code: '' } });

/** Keyed as history, so that it is read again when the phone goes back to another account. */
export const useOwnerAddress = () =>
  useQuery({ queryKey: queryKeys.history('address'), queryFn: account.ownerAddress, gcTime: 0 }).data;

export const useSendCode = () => useMutation({ mutationFn: account.sendCode });
export const useCodeSignIn = () => useMutation({ mutationFn: account.signInWithCode });
export const usePasskeySignIn = () => useMutation({ mutationFn: account.signInWithPasskey });
export const useChooseOldHistory = () => useMutation({ mutationFn: account.chooseOldHistory });
export const useAddPasskey = () => useMutation({ mutationFn: account.addPasskey });
export const useSignOut = () => useMutation({ mutationFn: account.signOut });
export const useDeleteAccount = () => useMutation({ mutationFn: account.deleteAccount });
