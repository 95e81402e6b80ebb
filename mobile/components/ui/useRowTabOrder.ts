/** A phone orders focus by where views are on the screen, so recycled rows need no help. */
export function useRowTabOrder(): void {}
