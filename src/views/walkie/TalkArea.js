import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';

import {clampValue} from '../../utils/numbers';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import {describeAnnouncement} from './describeWalkie';
import SpeakerCard from './SpeakerCard';
import StatusText from './StatusText';
import TalkButton from './TalkButton';
import TalkFooter, {FOOTER_HEIGHT_DP} from './TalkFooter';
import {useWalkieView} from './useWalkieView';

const STATUS_HEIGHT_DP = 76;
const MIN_HALO_DP = 160;
const MAX_HALO_DP = 300;
const MIN_LARGE_TEXT_HEIGHT_DP = 360;

// On a small screen, enlarged text would push the button out of view.
const getMaxTextScale = ({height}) =>
  height < MIN_LARGE_TEXT_HEIGHT_DP ? 1 : 1.3;

const getHaloSize = ({width, height}, isBesideText) => {
  const fittingSize = isBesideText
    ? Math.min(width / 2, height - 8)
    : Math.min(width * 0.76, height - STATUS_HEIGHT_DP - FOOTER_HEIGHT_DP);
  return Math.floor(clampValue(fittingSize, MIN_HALO_DP, MAX_HALO_DP));
};

/**
 * The talk button, with the floor's state above it, between `header` and
 * `footer`. In a short window the button moves to the side.
 */
const TalkArea = ({header, footer, onOpenHistory}) => {
  const {t} = useTranslation();
  const view = useWalkieView();
  const {status, incoming, isPressed} = view;
  const isShortWindow = useIsShortWindow();
  const [layout, setLayout] = useState({width: 0, height: 0});
  useAnnouncement(describeAnnouncement(t, view));

  const handleLayout = ({nativeEvent}) => setLayout(nativeEvent.layout);
  const maxScale = getMaxTextScale(layout);
  const button = (
    <TalkButton view={view} haloSize={getHaloSize(layout, isShortWindow)} />
  );
  const textBelow = (
    <TalkFooter view={view} maxScale={maxScale} onOpenHistory={onOpenHistory} />
  );
  const textAbove = (
    <StatusSlot>
      {incoming && status !== 'inCall' ? (
        <SpeakerCard
          key={incoming.id}
          transmission={incoming}
          maxScale={maxScale}
        />
      ) : (
        <StatusText view={view} maxScale={maxScale} />
      )}
    </StatusSlot>
  );

  if (isShortWindow) {
    return (
      <Columns onLayout={handleLayout}>
        <TextColumn>
          {header}
          {textAbove}
          {textBelow}
          {footer}
        </TextColumn>
        {button}
      </Columns>
    );
  }
  return (
    <>
      {header}
      <ScrollView
        contentContainerStyle={CONTENT_STYLE}
        // A scroll would take the touch from the held button.
        scrollEnabled={!isPressed}
        onLayout={handleLayout}
      >
        {textAbove}
        {button}
        {textBelow}
      </ScrollView>
      {footer}
    </>
  );
};

const CONTENT_STYLE = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'space-evenly',
};

const StatusSlot = styled.View`
  align-self: center;
  width: 100%;
  max-width: 432px;
  min-height: ${STATUS_HEIGHT_DP}px;
  padding: 0 16px;
  justify-content: center;
`;

const Columns = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  padding-end: 16px;
`;

const TextColumn = styled.ScrollView`
  flex: 1;
  align-self: stretch;
`;

export default TalkArea;
