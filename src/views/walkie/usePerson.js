import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import {selectPeerById, selectPeerLabel} from '../../redux/peersSlice';

/** Returns `{name, color, label, isOwn}` for a peer or the user. */
export const usePerson = personId => {
  const {t} = useTranslation();
  return useSelector(state => {
    const isOwn = personId === state.profile.id;
    const person = isOwn ? state.profile : selectPeerById(state, personId);
    return {
      name: person?.name,
      color: person?.color ?? 0,
      label: isOwn ? t('common.you') : selectPeerLabel(state, personId),
      isOwn,
    };
  }, shallowEqual);
};
