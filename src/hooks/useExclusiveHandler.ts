import { useRef } from 'react';

/** Wraps `handler` so that calls are ignored while a promise that it returned is pending. */
export function useExclusiveHandler(handler: () => unknown): () => void {
  const isBusyRef = useRef(false);
  return () => {
    if (isBusyRef.current) return;
    const result = handler();
    if (!(result instanceof Promise)) return;
    isBusyRef.current = true;
    void result.finally(() => {
      isBusyRef.current = false;
    });
  };
}
