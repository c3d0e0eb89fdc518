import { useLayoutEffect, useRef, type RefObject } from 'react';

/** A ref to the most recently rendered `value`, for callbacks that outlive their render. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
