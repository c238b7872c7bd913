export function PushPermissionCard() {
  return null
}
