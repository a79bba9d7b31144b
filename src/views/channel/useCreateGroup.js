import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {createPrivateGroup, goOnline} from '../../redux/connectionThunks';
import {useRunThunk} from '../hooks/useRunThunk';

/**
 * `createGroup()` switches to a new private channel and shows its invite. It
 * also goes online, so that whoever scans the invite finds this phone.
 */
export const useCreateGroup = () => {
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const [isCreating, setIsCreating] = useState(false);

  const createGroup = async () => {
    setIsCreating(true);
    const channel = await runThunk(createPrivateGroup());
    setIsCreating(false);
    if (channel) {
      navigation.navigate('Invite');
      runThunk(goOnline());
    }
  };

  return {createGroup, isCreating};
};
