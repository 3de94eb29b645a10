/**
 * The server's address and the device features, which the entry point passes to `registerApp`.
 * A module, not a React context, because stores and the background task run outside React.
 */
export const adapters = {};

export function installAdapters(implementations) {
  Object.assign(adapters, implementations);
}
