import {createContext, useContext} from 'react';

import sisterApps from '../../assets/sisterApps.json';

/** Holds `[{name, description, url}]`: the bundled list, unless provided. */
export const SisterAppsContext = createContext(sisterApps);

export const useSisterApps = () => useContext(SisterAppsContext);
