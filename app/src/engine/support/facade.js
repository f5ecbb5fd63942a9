import { createObservable } from "./observable.js";

/**
 * Gives `[facade, attach]`: one lasting observable with the named methods, in
 * front of a part that is replaced at each sign-in. With no part attached it
 * shows `idleState`, and its methods, which all give promises, do nothing.
 */
export function createFacade(idleState, methodNames) {
  const [observable, update] = createObservable(idleState);
  let part = null;
  let unsubscribe;

  function attach(next) {
    unsubscribe?.();
    part = next;
    unsubscribe = part?.subscribe(() => update(part.getState()));
    update(part?.getState() ?? idleState);
  }

  const methods = methodNames.map((name) => [
    name,
    async (...args) => part?.[name](...args),
  ]);
  return [{ ...observable, ...Object.fromEntries(methods) }, attach];
}
