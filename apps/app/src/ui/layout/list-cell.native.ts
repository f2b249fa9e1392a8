/** A phone's screen reader follows what is on the screen, so the list's own cell will do. */
export const ListCell = undefined;
