import {useState} from 'react';
import {useSelector} from 'react-redux';

import {changeChannel} from '../../redux/connectionThunks';
import {useSubmit} from '../hooks/useSubmit';

export const formatChannelNumber = number => String(number).padStart(2, '0');

/** The channel sheet's draft. It outlives the sheet until saved or outdated. */
export const useChannelForm = onSaved => {
  const channel = useSelector(state => state.connection.channel);
  const {submitThunk, isSubmitting, errorCode, clearError} = useSubmit();
  const [draft, setDraft] = useState(null);
  const hasDraft = draft?.channelId === channel.id;
  const values = hasDraft
    ? draft
    : {
        number: formatChannelNumber(channel.number),
        passphrase: channel.passphrase ?? '',
      };

  const updateValues = changes => {
    clearError();
    setDraft({...values, ...changes, channelId: channel.id});
  };

  const saveChannel = async ({number, passphrase}) => {
    const isSaved = await submitThunk(changeChannel({number, passphrase}));
    if (isSaved) {
      setDraft(null);
      onSaved();
    }
    return isSaved;
  };

  return {values, hasDraft, errorCode, isSubmitting, updateValues, saveChannel};
};
