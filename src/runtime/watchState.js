/** Calls `onChange(value)` now, and whenever `selectValue` returns another. */
export const watchState = (store, selectValue, onChange) => {
  let value = selectValue(store.getState());
  store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue !== value) {
      value = nextValue;
      onChange(value);
    }
  });
  onChange(value);
};
