/** A phone runs one copy of the app, so the write queue is lock enough. */
export const exclusively = <T>(task: () => Promise<T>) => task();
export const onOutsideChange = (_listener: () => void) => {};
