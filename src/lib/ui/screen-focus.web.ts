/// <reference lib="dom" />

/** The controls that led to the screens above them, oldest first. */
let openers: HTMLElement[] = [];

function isUncovered(element: Element): boolean {
  return element.isConnected && !element.closest('[aria-hidden=true]');
}

function focusUncovered(): void {
  const { activeElement, body } = document;
  const isHeld =
    activeElement && activeElement !== body && isUncovered(activeElement);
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
 * A browser drops the focus along with the screen that held it. This gives it to
 * the new screen's title or, on the way back, to the control that was pressed.
 */
export function moveFocusToScreen(): void {
  const { activeElement } = document;
  if (activeElement instanceof HTMLElement && !isUncovered(activeElement)) {
    openers.push(activeElement);
  }
  // Once the screen is drawn, by when a field of its own may have taken the focus.
  requestAnimationFrame(() => setTimeout(focusUncovered));
}
