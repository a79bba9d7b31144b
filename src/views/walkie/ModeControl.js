import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import styled from 'styled-components/native';

import {stopTalking} from '../../redux/voiceThunks';
import SegmentedControl from '../kit/SegmentedControl';
import RoundControl from './RoundControl';
import {useSetting} from './useSetting';

const ICONS_BY_MODE = {hold: 'touch-app', toggle: 'toggle-on'};

/** Chooses hold or toggle. The compact form is one button that alternates. */
const ModeControl = ({isCompact}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [pttMode, setPttMode] = useSetting('pttMode');
  const getModeLabel = mode => t(`walkie.mode.${mode}`);

  const changeMode = mode => {
    dispatch(stopTalking());
    setPttMode(mode);
  };

  if (isCompact) {
    return (
      <RoundControl
        icon={ICONS_BY_MODE[pttMode]}
        caption={getModeLabel(pttMode)}
        label={`${t('walkie.mode.label')}, ${getModeLabel(pttMode)}`}
        onPress={() => changeMode(pttMode === 'hold' ? 'toggle' : 'hold')}
      />
    );
  }
  return (
    <ModeSwitch
      label={t('walkie.mode.label')}
      options={Object.keys(ICONS_BY_MODE).map(value => ({
        value,
        label: getModeLabel(value),
      }))}
      value={pttMode}
      onChange={changeMode}
    />
  );
};

const ModeSwitch = styled(SegmentedControl)`
  flex-grow: 1;
`;

export default ModeControl;
