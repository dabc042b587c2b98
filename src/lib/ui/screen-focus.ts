import { AccessibilityInfo, type View } from 'react-native';

/** A phone's own navigator moves the screen reader to a new screen, and a disabled control keeps it. */
export function moveFocusToScreen(): void {}

export function moveFocusTo(control: View): void {
  AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
}
