import * as Haptics from 'expo-haptics'

const PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
}

export function playHaptic(kind: keyof typeof PLAYERS): void {
  // A phone without a vibration motor rejects the call, which must not interrupt the action.
  PLAYERS[kind]().catch(() => {})
}
