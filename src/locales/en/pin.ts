export const pinTexts = {
  enter: 'Enter PIN',
  set: 'Set PIN',
  change: 'Change PIN',
  changed: 'PIN changed.',
  deleteDigit: 'Delete last digit',
  progress: '{{digitCount}} of 6 digits entered',
  mismatch: "The two PINs didn't match. Start again.",
  locked: 'PIN entry is locked. Try again in {{countdown}}.',
  choose: {
    title: 'Choose a 6-digit PIN',
    description: "You'll enter it each time you move money.",
  },
  repeat: {
    title: 'Enter it again',
    description: 'Only the platform can reset a forgotten PIN.',
  },
  current: {
    title: 'Enter your current PIN',
    description: 'Forgot it? Ask the platform to reset it.',
  },
  outcome: {
    unknownTitle: 'Outcome not known yet',
    unknownDescription:
      "The server hasn't confirmed this. We're checking whether it went through. It can't happen twice.",
    checkLater: 'Tell me when you know',
    checking: 'Checking whether “{{title}}” went through',
    succeeded: '“{{title}}” went through.',
    notApplied: '“{{title}}” did not go through.',
  },
  errors: {
    wrong_pin_one: 'Wrong PIN. 1 try left.',
    wrong_pin_other: 'Wrong PIN. {{attemptsLeft}} tries left.',
    pin_locked: 'PIN entry is locked for now.',
    pin_required: 'Nothing was changed. Enter your PIN again.',
    idempotency_key_reused: 'Nothing was changed. Start this again.',
    pin_not_set: 'Set a PIN first.',
    pin_already_set: 'This account already has a PIN.',
  },
}
