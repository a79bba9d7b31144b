import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {usePremiumGate} from '../hooks/usePremiumGate';
import ModeControl from './ModeControl';
import RoundControl from './RoundControl';
import {useSetting} from './useSetting';

const MAX_ONE_LINE_HEIGHT_DP = 100;

const WalkieControls = ({onOpenSheet}) => {
  const {t} = useTranslation();
  const gateAction = usePremiumGate();
  const [voxLevel] = useSetting('voxLevel');
  const [isSilenced] = useSetting('isVoiceSilenced');
  const [isCompact, setIsCompact] = useState(false);

  // A second line would take its height from the talk button.
  const handleLayout = ({nativeEvent: {layout}}) => {
    if (layout.height > MAX_ONE_LINE_HEIGHT_DP) {
      setIsCompact(true);
    }
  };

  return (
    <Row $isCompact={isCompact} onLayout={handleLayout}>
      <ModeControl isCompact={isCompact} />
      <RoundControl
        icon="graphic-eq"
        caption={t('walkie.vox.short')}
        label={t('walkie.vox.title')}
        isActive={voxLevel !== null}
        isPremium
        onPress={gateAction(() => onOpenSheet('vox'))}
      />
      <RoundControl
        icon="history"
        caption={t('walkie.history.short')}
        onPress={() => onOpenSheet('history')}
      />
      <RoundControl
        icon={isSilenced ? 'volume-off' : 'volume-up'}
        caption={t(isSilenced ? 'common.off' : 'walkie.sound.title')}
        label={t(isSilenced ? 'walkie.status.silenced' : 'walkie.sound.title')}
        isActive={isSilenced}
        onPress={() => onOpenSheet('sound')}
      />
    </Row>
  );
};

const Row = styled.View`
  flex-direction: row;
  flex-wrap: ${({$isCompact}) => ($isCompact ? 'nowrap' : 'wrap')};
  align-items: flex-start;
  justify-content: space-evenly;
  align-self: center;
  width: 100%;
  max-width: 480px;
  gap: 4px;
  padding: 4px 12px 8px;
`;

export default WalkieControls;
