import {useSelector} from 'react-redux';

import {selectSettings} from '../../redux/settingsSlice';
import {updateSettings} from '../../redux/settingsThunks';
import {useRunThunk} from '../hooks/useRunThunk';

/** Returns the value in effect of the setting `name`, and its setter. */
export const useSetting = name => {
  const runThunk = useRunThunk();
  const value = useSelector(state => selectSettings(state)[name]);
  return [value, nextValue => runThunk(updateSettings({[name]: nextValue}))];
};
