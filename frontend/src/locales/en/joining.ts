export const joining = {
  workEmail: 'Work e-mail',
  password: 'Password',
  newPassword: 'New password',
  firstName: 'First name',
  step: 'Step {{number}} of {{total}}',
  skip: 'Skip for now',
  welcome: {
    tagline: 'A few quiet minutes for your mind and body, and someone to talk to.',
    join: 'I have an invitation',
    signIn: 'I already have an account',
  },
  invite: {
    code: 'Invitation code',
    incomplete: 'Enter all {{length}} characters of your code.',
    openApp: 'Open in the phone app',
  },
  steps: {
    invitation: {
      title: 'Your invitation',
      message: 'Enter the code from your invitation, and the address that it was sent to.',
    },
    name: {
      title: 'What should we call you?',
      message: '{{company}} has saved you a place. A first name is all we need.',
    },
    password: { title: 'Choose a password', message: 'Pick one that you do not use at work.' },
    consent: {
      title: 'What your employer sees',
      message: '{{company}} pays for Respite. What you do here stays yours.',
    },
    consentTerms:
      'By creating an account, you agree to Respite keeping your practice, messages and appointments in order to serve you. You can download or delete them at any time.',
    agree: 'Agree and create account',
    create: 'Create account',
  },
  signedIn: {
    title: 'You are already signed in',
    message: 'This device is signed in as {{email}}.',
    stay: 'Carry on',
    switch: 'Sign out to use this invitation',
  },
  strength: {
    label: 'Password strength',
    short: 'At least {{minimum}} characters. A few unrelated words work well.',
    weak: 'Easy to guess. Try a few unrelated words.',
    good: 'Good. Longer is stronger still.',
    strong: 'Strong.',
  },
  employer: {
    never: 'They never see',
    joined: 'Whether you have joined',
    classes: 'Your classes, streak, goals or steps',
    care: 'Your chats or appointments, or that you have any',
    only: 'They see only',
    roster: {
      title: 'Their own staff list',
      text: 'Your work e-mail and team, when you were first invited, and whether that mail failed.',
    },
    seats: {
      title: 'A rough count of seats in use',
      text: 'As of last Monday, rounded down to a multiple of five.',
    },
    challenges: {
      title: 'Company totals in challenges',
      text: 'As of last midnight UTC, once five people contribute.',
    },
    others:
      'The people who run Respite see no history, chats or appointments either. Your therapist or psychologist sees your first name and time zone.',
    health:
      'If you connect your health store, Respite reads your daily steps and distance, and nothing else. They are used only for the team challenges that you join, and are deleted with your account.',
  },
  goals: {
    title: 'What brings you here, {{name}}?',
    message: 'Choose as many as you like. They shape what we suggest.',
    action: 'Continue',
    sleep: 'Sleep better',
    stress: 'Ease stress',
    focus: 'Find focus',
    fitness: 'Build fitness',
    'self-growth': 'Grow as a person',
  },
  reminder: {
    title: 'When is a good moment?',
    message: 'One gentle reminder a day, and none once you have practised.',
    action: 'Remind me',
    morning: 'Morning',
    midday: 'Midday',
    evening: 'Evening',
    exact: 'Exact time',
    permission: 'Your phone may ask you to allow notifications.',
    phoneOnly: 'Reminders arrive on the phone app.',
  },
  health: {
    title: 'Walk with your team',
    message:
      'Connect your health store to count your steps in team challenges. Your phone will ask you first.',
    phoneOnly:
      'Steps sync from the phone app. Connect your health store there to join in team challenges.',
    action: 'Connect health store',
    finish: 'Finish',
    readTitle: 'Only steps and distance',
    readText: 'One total a day. Nothing else is read.',
    sharedTitle: 'Never shown to your employer',
    sharedText: 'They see the company total, and no more.',
    notConnected: 'Not connected. You can do it later, in Profile.',
  },
  signIn: {
    title: 'Welcome back',
    message: 'Sign in to pick up where you left off.',
    expired: 'Please sign in again. Anything you have not sent yet is waiting for you.',
    action: 'Sign in',
    forgot: 'Forgot password?',
    leave: 'Remove my data from this device',
  },
  takeOver: {
    question: 'Someone else was using this device',
    unsent_one:
      'They have 1 item that has not been sent. It will be lost unless they sign in first.',
    unsent_other:
      'They have {{count}} items that have not been sent. These will be lost unless they sign in first.',
    action: 'Go on anyway',
  },
  forgot: {
    title: 'Forgot your password?',
    message: 'Enter your work e-mail, and we will send a link for choosing a new one.',
    action: 'Send the link',
    sentTitle: 'Check your mail',
    sentMessage:
      'If that address has an account, a link is on its way. It works for 30 minutes, and goes to your private address if you added one.',
    return: 'Done',
  },
  spentLink: {
    title: 'This link no longer works',
    message:
      'A link works once, for 30 minutes. Enter your work e-mail, and we will send a new one.',
  },
  reset: {
    title: 'Choose a new password',
    message: 'This signs you out on every device.',
    action: 'Save password',
    done: 'Password changed. Sign in with the new one.',
  },
} as const;
