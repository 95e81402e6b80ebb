import { useRef, useState } from 'react';

export type PressHandler = () => unknown;

/** While a promise from `onPress` is pending, further presses do nothing and `running` is true. */
export function useSinglePress(onPress: PressHandler) {
  // State alone would let a second tap in before the next render.
  const entered = useRef(false);
  const [running, setRunning] = useState(false);

  const press = () => {
    if (entered.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    entered.current = true;
    setRunning(true);
    void result.finally(() => {
      entered.current = false;
      setRunning(false);
    });
  };
  return { press, running };
}
