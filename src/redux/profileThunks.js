import {readProfile, writeProfile} from '../storage/profileStorage';
import {parseInput} from '../utils/parseInput';
import {PROFILE_SCHEMA} from '../utils/profile';
import {profileChanged} from './profileSlice';
import {settingsChanged} from './settingsSlice';

export const loadProfile =
  () =>
  async (dispatch, getState, {database, identity}) => {
    const profile = await readProfile(database);
    dispatch(profileChanged({...profile, id: identity.id}));
    if (!profile) {
      dispatch(settingsChanged({isOnboarded: false, online: false}));
    }
  };

/** Rejects with NAME_EMPTY or NAME_TOO_LONG. Resolves to the saved profile. */
export const saveProfile =
  input =>
  async (dispatch, getState, {services, database, mesh}) => {
    const {name, color} = parseInput(PROFILE_SCHEMA, input, 'profile');
    const createdAt =
      getState().profile.createdAt ?? services.clock.getWallClockMs();
    await writeProfile(database, {name, color, createdAt});
    dispatch(profileChanged({name, color, createdAt}));
    mesh.setProfile({name, color});
    return getState().profile;
  };
