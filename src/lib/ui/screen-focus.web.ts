/// <reference lib="dom" />
import type { View } from 'react-native';

/** The controls that led to the screens above them, oldest first. */
let openers: HTMLElement[] = [];
/** What last had the focus on a screen. Under a sheet, that is the control that opened it. */
let lastHeld: HTMLElement | undefined;

// Sheets live outside the app's root.
document.getElementById('root')?.addEventListener('focusin', ({ target }) => {
  lastHeld = target as HTMLElement;
});

function isUncovered(element: Element): boolean {
  return element.isConnected && !element.closest('[aria-hidden=true]');
}

function focusUncovered(): void {
  const { activeElement, body } = document;
  const isHeld =
    activeElement &&
    activeElement !== body &&
    isUncovered(activeElement) &&
    !activeElement.matches(':disabled');
  if (isHeld || document.querySelector('[aria-modal]')) {
    return;
  }
  const opener = openers.filter(isUncovered).pop();
  openers = openers.filter(other => other.isConnected && other !== opener);
  const title = [...document.querySelectorAll('h1')].find(isUncovered);
  title?.setAttribute('tabindex', '-1');
  (opener ?? title)?.focus({ preventScroll: true });
}

/**
 * A browser drops the focus along with the screen or control that held it. This gives
 * it to the screen's title or, on the way back, to the control that was pressed.
 */
export function moveFocusToScreen(): void {
  if (lastHeld && !isUncovered(lastHeld)) {
    openers.push(lastHeld);
    lastHeld = undefined;
  }
  // Once the screen is drawn, by when a field of its own may have taken the focus.
  requestAnimationFrame(() => setTimeout(focusUncovered));
}

export function moveFocusTo(control: View): void {
  const element = control as unknown as HTMLElement;
  element.focus({ preventScroll: true });
  // Only a keyboard's focus is drawn, so after a tap the page stays still.
  if (element.matches(':focus-visible')) {
    element.scrollIntoView({ block: 'nearest' });
  }
}
