import { useEffect } from 'react';

/** FlashList marks its rows only by the style that places them. */
const ROW = '[style^="flex-direction"][style*="position: absolute"]';

/** The row with the focus stays where it is, since moving it would drop the focus. */
function sortRows(list: Element): void {
  const inPage = [...list.querySelectorAll<HTMLElement>(`:scope > ${ROW}`)];
  const rows = [...inPage].sort(
    (first, second) => first.offsetTop - second.offsetTop || first.offsetLeft - second.offsetLeft,
  );
  if (rows.every((row, index) => row === inPage[index])) return;
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  if (focused > 0) list.prepend(...rows.slice(0, focused));
  list.append(...rows.slice(focused + 1));
}

function sortRowsBeforeTab({ key }: KeyboardEvent): void {
  if (key !== 'Tab') return;
  const lists = new Set([...document.querySelectorAll(ROW)].flatMap((row) => row.parentElement ?? []));
  lists.forEach(sortRows);
}

/** A list recycles its rows, so after a scroll their order in the page, which Tab follows, is not the order shown. */
export function useRowTabOrder(): void {
  useEffect(() => {
    document.addEventListener('keydown', sortRowsBeforeTab, true);
    return () => document.removeEventListener('keydown', sortRowsBeforeTab, true);
  }, []);
}
