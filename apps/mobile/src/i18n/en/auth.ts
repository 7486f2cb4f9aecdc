export const auth = {
  name: 'Your name',
  email: 'E-mail',
  password: 'Password',
  signIn: {
    title: 'Room to roam',
    message: 'Know where your dog is, wherever you are.',
    action: 'Sign in',
    createAccount: 'Create an account',
  },
  signUp: {
    screenTitle: 'Sign up',
    title: 'Join Roamwell',
    message: 'Then add your dog and pair the collar.',
    passwordHint: 'At least {{minLength}} characters',
    action: 'Create account',
    haveAccount: 'I already have an account',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'This phone will stop showing your dogs and their alerts. Fences on the collars keep working.',
    unsentEdits_one:
      "A change to {{count}} fence is saved only on this phone and hasn't reached a collar. Signing out discards it.",
    unsentEdits_other:
      "Changes to {{count}} fences are saved only on this phone and haven't reached a collar. Signing out discards them.",
    discard: 'Discard and sign out',
  },
} as const;
