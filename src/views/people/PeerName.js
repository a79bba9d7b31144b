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
  const marks = [
    keyChange && {
      name: 'gpp-maybe',
      tone: 'danger',
      label: t('safety.changedTitle', {name: label}),
    },
    peer?.verified &&
      !keyChange && {
        name: 'verified-user',
        tone: 'success',
        label: t('people.verified'),
      },
    peer?.isDropOutAlertOn && {
      name: 'wifi-tethering-error',
      tone: 'accent',
      label: t('people.alertActive'),
    },
    peer?.muted && {name: 'notifications-off', label: t('people.muted')},
  ].filter(Boolean);
  return (
    <Row>
      <Name variant="label" numberOfLines={1} ellipsizeMode="middle" isUserText>
        {label}
      </Name>
      {marks.map(mark => (
        <LabelledIcon key={mark.name} size={16} {...mark} />
      ))}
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
