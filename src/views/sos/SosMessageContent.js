import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {selectAlertBySender, setSosStatusOpen} from '../../redux/sosSlice';
import {showAlert} from '../../redux/sosThunks';
import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import BubbleRow from './BubbleRow';
import CoordinatesText from './CoordinatesText';

const selectIsSenderInNeed = (state, {isOwn, senderId}) =>
  isOwn
    ? state.sos.own !== null
    : Boolean(selectAlertBySender(state, senderId)?.isActive);

/** The trace of an SOS in the chat. It also reopens a dismissed alert. */
const SosMessageContent = ({message, onLongPress}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isOwn, senderId, lat} = message;
  const isActive = useSelector(state => selectIsSenderInNeed(state, message));
  const tone = isOwn ? 'onPrimary' : 'danger';

  const openSos = () =>
    dispatch(isOwn ? setSosStatusOpen(true) : showAlert(senderId));

  return (
    <BubbleRow
      role={isActive ? 'button' : 'none'}
      symbol={
        <Icon
          name="warning"
          size={26}
          tone={isOwn ? 'dangerFill' : 'onPrimary'}
        />
      }
      symbolFill={isOwn ? 'onPrimary' : 'dangerFill'}
      title={t('common.sos')}
      tone={tone}
      onPress={isActive ? openSos : undefined}
      onLongPress={onLongPress}
    >
      {typeof lat === 'number' && (
        <CoordinatesText
          position={message}
          variant="secondary"
          tone={isOwn ? 'onPrimary' : 'secondaryText'}
        />
      )}
      {isActive && (
        <AppText variant="secondary" tone={tone} isBold>
          {t('sos.alert.view')}
        </AppText>
      )}
    </BubbleRow>
  );
};

export default SosMessageContent;
