/** For `maintainVisibleContentPosition`, on a list that should show its new top when it is filtered or reordered. */
export const NO_POSITION_KEEPING = { disabled: true };
