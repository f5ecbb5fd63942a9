import { useRef, useState } from "react";

import errorMessage from "~/i18n/errorMessage";

/**
 * Runs an async action one at a time, keeping whether it is `busy` and the
 * `problem` to show if it failed. `run` resolves to whether it succeeded.
 */
export default function useAction(action) {
  const [state, setState] = useState({ busy: false, problem: null });
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true, problem: null });
    try {
      await action(...args);
      setState({ busy: false, problem: null });
      return true;
    } catch (error) {
      setState({ busy: false, problem: errorMessage(error) });
      return false;
    } finally {
      running.current = false;
    }
  }

  return { ...state, run };
}
