/** A tile keeps the focus after a click, and Space would then answer whichever question its row shows next. */
export function releaseFocus(container: unknown): void {
  const focused = document.activeElement;
  if (container instanceof Node && focused instanceof HTMLElement && container.contains(focused)) focused.blur();
}
