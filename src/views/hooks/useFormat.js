import {createContext, useContext} from 'react';

export const FormatContext = createContext(null);

/** Returns the active language's formatters; see `createFormatters`. */
export const useFormat = () => useContext(FormatContext);
