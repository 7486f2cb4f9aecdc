export const auth = {
  name: 'Your name',
  email: 'E-mail',
  password: 'Password',
  currentPassword: 'Current password',
  forgotPassword: 'Forgot it? E-mail me a link',
  openInApp: 'Open in the app',
  signIn: {
    title: 'Room to roam',
    message: 'Know where your dog is, any time.',
    action: 'Sign in',
    useLink: 'No password? E-mail me a link',
    createAccount: 'Create an account',
  },
  endedSession: {
    title: 'You were signed out',
    message: 'This phone gets no alerts until you sign in again.',
  },
  signUp: {
    screenTitle: 'Sign up',
    title: 'Join Roamwell',
    message: 'Then add your dog and pair the collar.',
    passwordHint: 'At least {{minLength}} characters',
    action: 'Create account',
    useLink: 'E-mail me a link instead',
    haveAccount: 'I already have an account',
  },
  invite: { title: "You've been invited", message: 'Sign in or sign up to join the household.' },
  link: {
    screenTitle: 'Sign-in link',
    requestTitle: 'No password needed',
    requestMessage:
      "We'll e-mail you a link that signs you in. If you forgot your password, you can then set a new one.",
    send: 'Send link',
    sentTitle: 'Check your e-mail',
    sentMessage:
      "A link is on its way to {{email}}. It works once, for {{minutes}} minutes. If you don't see it, look in your spam folder.",
    sendAgain: 'Send another link',
    readyTitle: 'Welcome to Roamwell',
    readyMessage: "One more tap and you're in.",
    replaceMessage:
      "You're already signed in here. This link switches to the account that it was sent to.",
    invalidTitle: "That link doesn't work",
    incomplete: 'Part of the link is missing. Open it from your inbox again, or ask for a new one.',
    requestNew: 'Get a new link',
    openMap: 'Go to the map',
    signedIn: "You're signed in",
    forgotPassword: 'Forgot your password?',
    setPassword: 'Set a new one',
  },
  newPassword: {
    screenTitle: 'Set a new password',
    message: "Your other devices will be signed out. You'll stay signed in here.",
    firstTitle: 'Choose a password',
    firstMessage: "You're signed in. With a password, you won't need a link next time.",
    confirmedMessage:
      'Your e-mail address is confirmed. For safety, your old password no longer works and your other devices are signed out. Sign in on them again to get alerts there.',
    revokedTitle: 'Sharing stopped for {{names}}',
    revokedMessage:
      'They were invited before your address was confirmed. If you know them, invite them again under More, Household.',
    membersTitle: 'Your dogs are shared with {{names}}',
    membersMessage: "If you didn't invite them, remove them under More, Household.",
    label: 'New password',
    save: 'Save password',
    saved: 'Password saved',
    skip: "Not now, I'll use links",
  },
  deleteAccount: {
    title: 'Delete account',
    message: "This can't be undone. Here is what you would lose.",
    account: 'Your account, fences and beacons',
    dogsMessage:
      'Their positions, health records and plans are deleted. Their collars are unpaired, and stop tracking and enforcing fences.',
    households: 'Sharing',
    householdsMessage:
      "Your own household's members lose access to it, and you leave any household that you joined.",
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: '{{email}} and everything in your own household will be deleted for good.',
    confirm: 'Delete for good',
    deleted: 'Your account is deleted',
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
