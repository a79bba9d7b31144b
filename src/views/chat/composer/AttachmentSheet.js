import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {usePremiumGate} from '../../hooks/usePremiumGate';
import AppText from '../../kit/AppText';
import BottomSheet from '../../kit/BottomSheet';
import IconTile from '../../kit/IconTile';
import PremiumMarker from '../../kit/PremiumMarker';
import Touchable from '../../kit/Touchable';

const OPTIONS = [
  {action: 'takePhoto', icon: 'photo-camera', labelKey: 'composer.camera'},
  {action: 'pickPhoto', icon: 'photo', labelKey: 'messages.kinds.photo'},
  {
    action: 'shareLocation',
    icon: 'location-on',
    labelKey: 'messages.kinds.location',
  },
  {
    action: 'pickPhrase',
    icon: 'bolt',
    labelKey: 'phrases.title',
    isPremium: true,
  },
  {
    action: 'pickVideo',
    icon: 'videocam',
    labelKey: 'composer.video',
    isPremium: true,
  },
  {
    action: 'pickFile',
    icon: 'insert-drive-file',
    labelKey: 'messages.kinds.file',
    isPremium: true,
  },
];

/** `actions` holds one function for each option's `action`. */
const AttachmentSheet = ({isVisible, actions, onClose}) => {
  const {t} = useTranslation();
  const gateAction = usePremiumGate();

  const chooseOption = ({action, isPremium}) => {
    const runAction = isPremium ? gateAction(actions[action]) : actions[action];
    onClose();
    runAction();
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('composer.attach')}
      isPadded={false}
      onClose={onClose}
    >
      <Grid>
        {OPTIONS.map(option => (
          <Option key={option.action} onPress={() => chooseOption(option)}>
            <TileFrame>
              <IconTile icon={option.icon} size={56} />
              {option.isPremium && <Marker />}
            </TileFrame>
            <AppText variant="secondary" maxScale={1.4} isBold isCentered>
              {t(option.labelKey)}
            </AppText>
          </Option>
        ))}
      </Grid>
    </BottomSheet>
  );
};

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  padding: 0 8px;
`;

const Option = styled(Touchable)`
  width: 33.3%;
  align-items: center;
  gap: 8px;
  padding: 12px 2px;
  border-radius: 16px;
`;

const TileFrame = styled.View`
  position: relative;
`;

const Marker = styled(PremiumMarker)`
  position: absolute;
  top: -8px;
  end: -8px;
  width: 24px;
  height: 24px;
  border-radius: 12px;
  border-width: 2px;
  border-color: ${({theme}) => theme.colors.surface};
`;

export default AttachmentSheet;
