import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectKeyChange} from '../../redux/peersSlice';
import AppText from '../kit/AppText';
import LabelledIcon from '../kit/LabelledIcon';
import {usePeer, usePeerLabel} from './usePeer';

/** A name on one line, followed by the marks that apply to the person. */
const PeerName = ({peerId}) => {
  const {t} = useTranslation();
  const peer = usePeer(peerId);
  const label = usePeerLabel(peerId);
  const keyChange = useSelector(state => selectKeyChange(state, peerId));
  return (
    <Row>
      <Name variant="label" numberOfLines={1} ellipsizeMode="middle" isUserText>
        {label}
      </Name>
      {keyChange && (
        <LabelledIcon
          name="gpp-maybe"
          size={16}
          tone="danger"
          label={t('safety.changedTitle', {name: label})}
        />
      )}
      {peer?.verified && !keyChange && (
        <LabelledIcon
          name="verified-user"
          size={16}
          tone="success"
          label={t('people.verified')}
        />
      )}
      {peer?.isDropOutAlertOn && (
        <LabelledIcon
          name="wifi-tethering-error"
          size={16}
          tone="accent"
          label={t('people.alertActive')}
        />
      )}
      {peer?.muted && (
        <LabelledIcon
          name="notifications-off"
          size={16}
          label={t('people.muted')}
        />
      )}
    </Row>
  );
};

const Row = styled.View`
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  gap: 6px;
`;

const Name = styled(AppText)`
  flex-shrink: 1;
`;

export default PeerName;
