import type { SignInValues } from '@liasse/features';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParams = {
  Welcome: undefined;
  SignUp: undefined;
  /** The password lets Continue sign in. Navigation state is never persisted. */
  CheckEmail: SignInValues;
  SignIn: undefined;
  ForgotPassword: { email: string };
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<
  AuthParams,
  Name
>;
