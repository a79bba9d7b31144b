import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import LabelledIcon from './LabelledIcon';
import {usePeer, usePeerLabel} from './usePeer';

/** A name on one line, followed by the marks that apply to the person. */
const PeerName = ({peerId}) => {
  const {t} = useTranslation();
  const peer = usePeer(peerId);
  const label = usePeerLabel(peerId);
  return (
    <Row>
      <Name variant="label" numberOfLines={1} ellipsizeMode="middle">
        {label}
      </Name>
      {peer?.verified && (
        <LabelledIcon
          name="verified-user"
          size={16}
          tone="success"
          label={t('people.verified')}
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
