import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import styled from 'styled-components/native';

import {stopTalking} from '../../redux/voiceThunks';
import {usePremiumGate} from '../hooks/usePremiumGate';
import SegmentedControl from '../kit/SegmentedControl';
import RoundControl from './RoundControl';
import {useSetting} from './useSetting';

const PTT_MODES = ['hold', 'toggle'];

const WalkieControls = ({onOpenSheet}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const gateAction = usePremiumGate();
  const [pttMode, setPttMode] = useSetting('pttMode');
  const [voxLevel] = useSetting('voxLevel');
  const [isSilenced] = useSetting('isVoiceSilenced');

  const changeMode = mode => {
    dispatch(stopTalking());
    setPttMode(mode);
  };

  return (
    <Row>
      <ModeSwitch
        label={t('walkie.mode.label')}
        options={PTT_MODES.map(value => ({
          value,
          label: t(`walkie.mode.${value}`),
        }))}
        value={pttMode}
        onChange={changeMode}
      />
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
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  align-self: center;
  width: 100%;
  max-width: 480px;
  gap: 4px;
  padding: 4px 12px 8px;
`;

const ModeSwitch = styled(SegmentedControl)`
  flex-grow: 1;
`;

export default WalkieControls;
