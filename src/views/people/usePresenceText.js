import {useTranslation} from 'react-i18next';

import {MINUTE_MS} from '../../utils/time';
import {useFormat} from '../hooks/useFormat';
import {useNow} from '../hooks/useNow';
import {usePeerLabel} from './usePeer';

/**
 * Says how `peer` is reached, with the translation keys `directKey` and
 * `relayedKey`, or else when it was last seen.
 */
export const usePresenceText = (peer, {directKey, relayedKey}) => {
  const {t} = useTranslation();
  const {formatAge} = useFormat();
  const nowMs = useNow(peer?.isReachable ? null : MINUTE_MS);
  const relayName = usePeerLabel(peer?.nextHopId);
  if (!peer) {
    return null;
  }
  if (!peer.isReachable) {
    return t('people.lastSeen', {age: formatAge(nowMs - peer.lastSeen)});
  }
  return peer.hops === 0 ? t(directKey) : t(relayedKey, {name: relayName});
};
