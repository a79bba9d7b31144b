import {createContext, useContext} from 'react';

export const IsCoveredContext = createContext(false);

/** Returns true while a `ScreenCover` hides the calling component. */
export const useIsCovered = () => useContext(IsCoveredContext);
