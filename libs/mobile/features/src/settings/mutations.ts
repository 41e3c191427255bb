import {
  changePassword,
  deleteAccount,
  type PasswordChange,
  type PasswordConfirmation,
} from '@liasse/api-client';
import { useLanguage, useRuntime } from '@liasse/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { useAccount, useUpdateAccount } from '../account';
import { currentPasswordSchema, newPasswordSchema } from '../auth';

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function useChangePassword(): UseMutationResult<unknown, Error, PasswordChange> {
  return useMutation({ mutationFn: (body) => changePassword(body) });
}

/** `onDeleted` runs after the sign-out, which unmounts the caller. */
export function useDeleteAccount(
  onDeleted: () => void,
): UseMutationResult<void, Error, PasswordConfirmation> {
  const { session } = useRuntime();
  return useMutation({
    async mutationFn(body) {
      await deleteAccount(body);
      await session.signOut('requested');
    },
    onSuccess: onDeleted,
  });
}

/** The server writes mail and detected titles in the account's language. */
export function useAccountLanguageSync(): void {
  const language = useLanguage();
  const account = useAccount().data;
  const updateAccount = useUpdateAccount();
  const isLoaded = account !== undefined;
  // Not reactive to the account: two phones in different languages would overwrite it forever.
  const syncLanguage = useEffectEvent(() => {
    if (account?.language !== language) updateAccount({ language });
  });

  useEffect(() => {
    if (isLoaded) syncLanguage();
  }, [isLoaded, language]);
}
