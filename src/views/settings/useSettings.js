import {useSelector} from 'react-redux';

import {selectSettings} from '../../redux/settingsSlice';
import {updateSettings} from '../../redux/settingsThunks';
import {useRunThunk} from '../hooks/useRunThunk';

/** Returns the settings in effect, and `saveSettings(changes)`. */
export const useSettings = () => {
  const runThunk = useRunThunk();
  const settings = useSelector(selectSettings);
  return [settings, changes => runThunk(updateSettings(changes))];
};
