/** Whether `work` finished in time. It carries on if not, and no timer is left behind. */
export async function finishesWithin(ms: number, work: Promise<unknown>): Promise<boolean> {
  let timer: NodeJS.Timeout | undefined;
  const timeUp = new Promise<boolean>((resolve) => (timer = setTimeout(resolve, Math.max(0, ms), false)));
  return Promise.race([work.then(() => true), timeUp]).finally(() => clearTimeout(timer));
}
