export function EmergencyButton() {
  return null;
}
