export const auth = {
  email: 'E-mail',
  password: 'Password',
  emailInvalid: 'Enter an address such as name@example.com.',
  passwordTooShort: 'Use at least 10 characters.',
  passwordTooLong: 'Use at most 128 characters.',
  welcome: {
    title: 'The right papers, ready when they ask.',
    message:
      'Keep your documents in a safe hosted in France, and turn them into a complete file in one tap.',
  },
  signedOut: {
    expired: 'Your session has expired. Sign in again to open your safe.',
    pin_attempts: 'Too many wrong PINs. Sign in with your password to choose a new one.',
    pin_forgotten: 'Sign in again to choose a new PIN.',
  },
  signUp: {
    title: 'Create an account',
    message: 'A free 5 GB safe, hosted in France.',
    fullName: 'Full name (optional)',
    fullNameHint: 'Shown on the files you build.',
    passwordHint: 'At least 10 characters. A few words work well.',
    submit: 'Create my account',
  },
  checkEmail: {
    title: 'Check your e-mail',
    message: 'Open the link we sent to {{email}}, then come back here.',
    hint: 'Nothing yet? Look in your spam folder.',
    resend: 'Send the link again',
    resent: 'A new link is on its way.',
    notVerified: 'Your address isn’t confirmed yet. Open the link in the e-mail first.',
  },
  signIn: {
    title: 'Sign in',
    message: 'Your papers are where you left them.',
    forgotPassword: 'Forgot your password?',
  },
  forgotPassword: {
    title: 'Forgotten password',
    message: 'Enter your address and we will send you a link to choose a new password.',
    submit: 'Send the link',
    sent: 'If {{email}} has an account, a link to choose a new password is on its way.',
    backToSignIn: 'Back to sign-in',
  },
  signOut: {
    title: 'Sign out?',
    kept: 'Your documents stay in your safe.',
    removed: 'Copies and reminders are removed from this phone.',
    waiting_one: '{{count}} upload or change has not reached your safe and will be lost.',
    waiting_other: '{{count}} uploads or changes have not reached your safe and will be lost.',
    confirm: 'Sign out',
    confirmAnyway: 'Sign out anyway',
  },
};
