import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectIsPremium} from '../../redux/settingsSlice';
import {chooseRogerBeep} from '../../redux/voiceThunks';
import {usePremiumGate} from '../hooks/usePremiumGate';
import {useRunThunk} from '../hooks/useRunThunk';
import BottomSheet from '../kit/BottomSheet';
import Chip from '../kit/Chip';
import ListRow from '../kit/ListRow';
import SwitchRow from '../kit/SwitchRow';
import {useSetting} from './useSetting';

const BEEP_KEYS = ['beepClassic', 'beepDouble', 'beepChirp', 'beepChime'];
const ICONS_BY_ROUTE = {
  speaker: 'volume-up',
  wired: 'headset',
  bluetooth: 'bluetooth-audio',
};

const SoundSheet = ({isVisible, onClose}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const gateAction = usePremiumGate();
  const isPremium = useSelector(selectIsPremium);
  const route = useSelector(state => state.voice.route);
  const [isSilenced, setIsSilenced] = useSetting('isVoiceSilenced');
  const [isBoosted, setIsBoosted] = useSetting('isVoiceBoosted');
  const [areButtonsOn, setAreButtonsOn] = useSetting('areTalkButtonsOn');
  const [beep] = useSetting('beep');

  const gateAndClose = action => value => {
    if (!isPremium) {
      onClose();
    }
    gateAction(action)(value);
  };
  const chooseBeep = index => runThunk(chooseRogerBeep(index));
  const choosePremiumBeep = gateAndClose(chooseBeep);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('walkie.sound.title')}
      isPadded={false}
      onClose={onClose}
    >
      <SwitchRow
        icon={isSilenced ? 'volume-off' : ICONS_BY_ROUTE[route]}
        title={t('walkie.sound.live')}
        subtitle={t(
          isSilenced ? 'walkie.status.silenced' : `walkie.sound.${route}`,
        )}
        value={!isSilenced}
        onValueChange={isOn => setIsSilenced(!isOn)}
      />
      <SwitchRow
        icon="campaign"
        title={t('walkie.sound.boost')}
        isPremium
        value={isBoosted}
        onValueChange={gateAndClose(setIsBoosted)}
      />
      <SwitchRow
        icon="touch-app"
        title={t('walkie.sound.buttons')}
        subtitle={t('walkie.sound.buttonsHint')}
        isPremium
        value={areButtonsOn}
        onValueChange={gateAndClose(setAreButtonsOn)}
      />
      <ListRow icon="music-note" title={t('walkie.sound.beep')} isPremium />
      <BeepRow>
        {BEEP_KEYS.map((key, index) => (
          <BeepChip
            key={key}
            label={t(`walkie.sound.${key}`)}
            isSelected={index === beep}
            onPress={() =>
              (index === 0 ? chooseBeep : choosePremiumBeep)(index)
            }
          />
        ))}
      </BeepRow>
    </BottomSheet>
  );
};

const BeepRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
  padding: 4px 16px 8px;
`;

const BeepChip = styled(Chip)`
  flex-grow: 1;
  flex-basis: 40%;
  justify-content: center;
`;

export default SoundSheet;
