import {useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import ChannelSheet from '../channel/ChannelSheet';
import ChannelButton from './ChannelButton';
import CheckBadge from './CheckBadge';
import SosButton from './SosButton';
import StatusControls from './StatusControls';

const HomeBar = ({isCompact, hasBadge}) => {
  const {top} = useSafeAreaInsets();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Bar $topInset={top} $isCompact={isCompact}>
      <Column>
        <TitleRow>
          <ChannelButton
            isCompact={isCompact}
            onPress={() => setIsSheetVisible(true)}
          />
          {hasBadge && <CheckBadge />}
          {isCompact && <StatusControls isCompact />}
        </TitleRow>
        {!isCompact && <StatusControls />}
      </Column>
      <SosButton isCompact={isCompact} />
      <ChannelSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Bar>
  );
};

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  padding: ${({$topInset, $isCompact}) =>
    $isCompact ? `${$topInset + 4}px 8px 4px` : `${$topInset}px 12px 6px`};
  border-bottom-width: 1px;
  border-color: ${({theme}) => theme.colors.headerControl};
  background-color: ${({theme}) => theme.colors.header};
`;

const Column = styled.View`
  flex: 1;
  margin-end: 4px;
`;

const TitleRow = styled.View`
  flex-direction: row;
  align-items: center;
`;

export default HomeBar;
