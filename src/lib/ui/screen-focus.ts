/** A phone's own navigator moves the screen reader to a new screen. */
export function moveFocusToScreen(): void {}
