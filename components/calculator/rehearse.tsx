/** A phone runs compiled bytecode, so it has nothing to warm. */
export const rehearse = () => {};
