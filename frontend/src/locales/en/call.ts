export const call = {
  private: 'Only the two of you. Calls are never recorded.',
  ownPicture: 'Your picture',
  theirPicture: 'Live picture of {{name}}',
  theyAreMuted: 'They are muted',
  settings: {
    open: 'Open settings',
    find: 'Find the settings',
    title: 'Allow it in your browser',
    steps:
      'Press the icon to the left of the address, allow the microphone and camera for this site, then reload the page.',
  },
  lobby: {
    title: 'Before you join',
    subtitle: 'With {{name}} at {{time}}',
    offline: "You're offline. You can join as soon as you are back online.",
    cameraStarting: 'Starting your camera…',
    cameraOff: 'Your camera is off',
    level: 'Microphone level',
    speak: 'Say a few words to try your microphone',
    heard: 'Your microphone is working',
    muted: 'You will join muted',
    join: 'Join call',
    joinAudioOnly: 'Join with audio only',
    joinToListen: 'Join without a microphone',
  },
  faults: {
    microphone: {
      denied: "Respite isn't allowed to use your microphone, so you can't be heard.",
      unavailable:
        "Your microphone isn't available. Close any app that is using it, then tap Unmute.",
    },
    camera: {
      denied:
        "Respite isn't allowed to use your camera. The call works with audio only, and you will still see the other person.",
      unavailable:
        "Your camera isn't available. The call works with audio only, and you will still see the other person.",
    },
  },
  controls: {
    mute: 'Mute',
    unmute: 'Unmute',
    cameraOff: 'Turn camera off',
    cameraOn: 'Turn camera on',
    flip: 'Flip camera',
    speaker: 'Use the loudspeaker',
    headset: 'Use the headset or earpiece',
    hangUp: 'Hang up',
  },
  stage: {
    connected: 'Connected with {{name}}',
    connecting: { title: 'Connecting…', message: 'This takes a moment.' },
    waiting: {
      title: 'Waiting for {{name}}',
      message: 'Take a slow breath. The call starts by itself when they arrive.',
    },
    reconnecting: {
      title: 'Reconnecting…',
      message: 'The connection dropped. Stay here and the call will carry on.',
    },
    left: { title: '{{name}} has left', message: 'If they come back, the call carries on.' },
    cameraOff: { title: 'Their camera is off', message: 'You will see them when they turn it on.' },
    audioOnly: { title: 'Audio only', message: 'Neither picture is being sent.' },
  },
  time: {
    startsAt: 'Starts at {{time}}',
    left: '{{count}} min left',
    up: 'Time is up',
    closing: 'About five minutes left. The call will not be cut off.',
  },
  weak: {
    message: 'The connection is weak. Without video, your voices will be clearer.',
    action: 'Switch to audio only',
    undo: 'Show video again',
    theirs: 'They switched to audio only, so they cannot see you for now.',
  },
  hangUp: {
    title: 'Leave the call?',
    message: 'You can come back while the appointment lasts.',
    confirm: 'Leave',
    cancel: 'Stay',
  },
  ongoing: { channel: 'Calls', title: 'Appointment', body: 'Tap to return' },
  outside: {
    bookAgain: 'Book again',
    rejoin: 'Rejoin',
    early: {
      title: "It isn't time yet",
      message: 'You can join from {{moment}}. There is no need to stay here until then.',
    },
    hungUp: {
      title: 'You left the call',
      message: 'Your camera and microphone are off. Take a moment before whatever comes next.',
    },
    replaced: {
      title: 'The call moved',
      message: 'You joined on another device, so this one has left.',
    },
    over: { title: 'The appointment is over', message: 'Your camera and microphone are off.' },
    ended: 'The appointment did not take place',
  },
  suggestion: {
    action: 'Suggest a class',
    current: 'You suggested',
    explanation: 'It appears on their Home. You will not learn whether they play it.',
    search: 'Search classes',
    none: 'No class matches.',
    sent: 'Suggestion sent',
    from: 'Suggested by {{name}}',
    dismiss: 'Put the suggestion away',
  },
} as const;
