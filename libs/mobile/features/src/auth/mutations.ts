import {
  requestPasswordReset,
  resendVerification,
  signUp,
  verifyPassword,
} from '@liasse/api-client';
import { useLanguage, useRuntime } from '@liasse/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { SignInValues, SignUpValues } from './schemas';

type Mutation<Variables> = UseMutationResult<unknown, Error, Variables>;

export function useSignIn(): Mutation<SignInValues> {
  const { session } = useRuntime();
  return useMutation({ mutationFn: ({ email, password }) => session.signIn(email, password) });
}

export function useSignUp(): Mutation<SignUpValues> {
  const language = useLanguage();
  return useMutation({
    mutationFn: ({ fullName, ...credentials }) =>
      signUp({ ...credentials, fullName: fullName || undefined, language }),
  });
}

export function useResendVerification(): Mutation<{ email: string }> {
  return useMutation({ mutationFn: (body) => resendVerification(body) });
}

export function useRequestPasswordReset(): Mutation<{ email: string }> {
  return useMutation({ mutationFn: (body) => requestPasswordReset(body) });
}

export function useVerifyPassword(): Mutation<{ password: string }> {
  return useMutation({ mutationFn: (body) => verifyPassword(body) });
}
