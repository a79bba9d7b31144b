import {useState} from 'react';
import {useSelector} from 'react-redux';

import {saveProfile} from '../../redux/profileThunks';
import {PROFILE_COLOR_COUNT} from '../../utils/profile';
import {useServices} from '../hooks/useServices';
import {useSubmit} from '../hooks/useSubmit';

/** The draft of a name and color, for `ProfileFields`. */
export const useProfileForm = onSaved => {
  const {random} = useServices();
  const profile = useSelector(state => state.profile);
  const {submitThunk, isSubmitting, errorCode, clearError} = useSubmit();
  // A random first color tells apart the people who never pick one.
  const [values, setValues] = useState(() => ({
    name: profile.name,
    color: profile.name
      ? profile.color
      : Math.floor(random.getFloat() * PROFILE_COLOR_COUNT),
  }));

  const updateValues = changes => {
    clearError();
    setValues(current => ({...current, ...changes}));
  };

  const submitForm = async () => {
    if (await submitThunk(saveProfile(values))) {
      onSaved();
    }
  };

  return {values, errorCode, isSubmitting, updateValues, submitForm};
};
