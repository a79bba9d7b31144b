import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import AppText from '../kit/AppText';
import Tag from '../kit/Tag';
import {describeAnnouncement, describeWaitHint} from './describeWalkie';
import LastTalkChip from './LastTalkChip';
import SpeakerCard from './SpeakerCard';
import StatusText from './StatusText';
import TalkButton from './TalkButton';
import {useWalkieView} from './useWalkieView';

const STATUS_HEIGHT_DP = 76;
const FOOTER_HEIGHT_DP = 52;
const GAP_DP = 8;
const MIN_HALO_DP = 184;
const MAX_HALO_DP = 300;

const getHaloSize = ({width, height}) => {
  const freeHeight = height - STATUS_HEIGHT_DP - FOOTER_HEIGHT_DP - 2 * GAP_DP;
  const fittingSize = Math.min(width * 0.76, freeHeight, MAX_HALO_DP);
  return Math.round(Math.max(MIN_HALO_DP, fittingSize));
};

/** The talk button, with the floor's state above it and advice below. */
const TalkStage = ({onOpenHistory}) => {
  const {t} = useTranslation();
  const view = useWalkieView();
  const {status, incoming, isVoxListening} = view;
  const [layout, setLayout] = useState({width: 0, height: 0});
  const isPressed = status === 'talking' || status === 'waiting';
  useAnnouncement(describeAnnouncement(t, view));

  return (
    <ScrollView
      contentContainerStyle={CONTENT_STYLE}
      // A scroll would take the touch from the held button.
      scrollEnabled={!isPressed}
      onLayout={({nativeEvent}) => setLayout(nativeEvent.layout)}
    >
      <StatusSlot>
        {incoming && status !== 'inCall' ? (
          <SpeakerCard key={incoming.id} transmission={incoming} />
        ) : (
          <StatusText view={view} />
        )}
      </StatusSlot>
      <TalkButton view={view} haloSize={getHaloSize(layout)} />
      <FooterSlot>
        {status === 'waiting' && (
          <AppText variant="secondary" tone="secondaryText" isCentered>
            {describeWaitHint(t, view)}
          </AppText>
        )}
        {isVoxListening && !isPressed && (
          <Tag variant="success" icon="mic" label={t('walkie.voxListening')} />
        )}
        {!isPressed && !incoming && (
          <LastTalkChip onOpenHistory={onOpenHistory} />
        )}
      </FooterSlot>
    </ScrollView>
  );
};

const CONTENT_STYLE = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
  gap: GAP_DP,
  paddingHorizontal: 16,
};

const StatusSlot = styled.View`
  width: 100%;
  max-width: 400px;
  min-height: ${STATUS_HEIGHT_DP}px;
  justify-content: center;
`;

const FooterSlot = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  align-content: center;
  justify-content: center;
  gap: 8px;
  min-height: ${FOOTER_HEIGHT_DP}px;
`;

export default TalkStage;
