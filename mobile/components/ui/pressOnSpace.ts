/** Props that make the space bar press a control. Phones do that by themselves. */
export const pressOnSpace = {};
