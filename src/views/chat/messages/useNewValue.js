import {useEffect, useEffectEvent, useRef} from 'react';

/** Calls `onChange(value)` when `value` becomes a new truthy value. */
export const useNewValue = (value, onChange) => {
  const lastValue = useRef(value);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (value && value !== lastValue.current) {
      lastValue.current = value;
      handleChange(value);
    }
  }, [value]);
};
