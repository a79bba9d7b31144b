import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import AppText from '../../kit/AppText';
import Icon from '../../kit/Icon';
import LabelledIcon from '../../kit/LabelledIcon';
import Touchable from '../../kit/Touchable';
import {STATUS_ICONS} from './messageIcons';

const ICON_SIZE_DP = 15;
const HIT_SLOP = {top: 16, bottom: 16, left: 8, right: 12};

/** The ticks of an own message. A group's count opens the list of receivers. */
const MessageStatus = ({message, hasLabel, onShowReceivers}) => {
  const {t} = useTranslation();
  const {scope, status, receivedCount} = message;
  const hasCount = scope === 'group' && receivedCount > 0;
  const label = hasCount
    ? t('chat.receivedBy', {count: receivedCount})
    : t(`chat.status.${status}`);
  const iconProps = {
    name: STATUS_ICONS[status],
    size: ICON_SIZE_DP,
    tone: 'onPrimary',
  };
  if (!hasCount && !hasLabel) {
    return <LabelledIcon label={label} {...iconProps} />;
  }
  const buttonProps = hasCount && {
    as: Touchable,
    hitSlop: HIT_SLOP,
    onPress: onShowReceivers,
  };
  return (
    <Row {...buttonProps}>
      <Icon {...iconProps} />
      <Label variant="caption" tone="onPrimary">
        {label}
      </Label>
    </Row>
  );
};

const Row = styled.View`
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  gap: 3px;
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;

export default MessageStatus;
