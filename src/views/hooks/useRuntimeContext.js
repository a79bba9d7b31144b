import {createContext, useContext} from 'react';

export const RuntimeContext = createContext(null);

/** Returns the runtime's `context`, for values too fast-changing for Redux. */
export const useRuntimeContext = () => useContext(RuntimeContext);
