import {createContext, useCallback, useMemo, useState} from 'react';

/** From back to front. A layer is covered while a later one is mounted. */
export const LAYER_NAMES = ['content', 'lock', 'sos'];

export const CoverContext = createContext(null);

/** Tracks which `ScreenCover` is in front. */
const CoverProvider = ({children}) => {
  const [covers, setCovers] = useState([]);

  const addCover = useCallback(layerIndex => {
    const cover = {layerIndex};
    setCovers(current => [...current, cover]);
    return () => setCovers(current => current.filter(other => other !== cover));
  }, []);

  const topLayerIndex = Math.max(0, ...covers.map(cover => cover.layerIndex));
  const value = useMemo(
    () => ({topLayerIndex, addCover}),
    [topLayerIndex, addCover],
  );

  return <CoverContext value={value}>{children}</CoverContext>;
};

export default CoverProvider;
