import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {useRowDensity} from '../hooks/useRowDensity';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import PillButton from './PillButton';

const VARIANTS = {
  info: {tone: 'accent', icon: 'info'},
  danger: {tone: 'danger', icon: 'error'},
  success: {tone: 'success', icon: 'check-circle'},
};

/**
 * An inline message; with `isBanner`, one that spans the screen. `children`
 * are further actions beside the first.
 */
const Notice = ({
  variant = 'info',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
  isBanner,
  style,
  children,
}) => {
  const {t} = useTranslation();
  const {fitsIcon} = useRowDensity();
  const {tone, icon: defaultIcon} = VARIANTS[variant];
  return (
    <Box aria-live="polite" $tone={tone} $isBanner={isBanner} style={style}>
      {fitsIcon && <Icon name={icon ?? defaultIcon} tone={tone} />}
      <TextColumn>
        {title ? (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText variant="secondary">{message}</AppText> : null}
        {actionLabel || children ? (
          <Actions>
            {actionLabel ? (
              <PillButton
                label={actionLabel}
                variant={variant === 'danger' ? 'danger' : 'primary'}
                isCompact
                onPress={() => onAction()}
              />
            ) : null}
            {children}
          </Actions>
        ) : null}
      </TextColumn>
      {onDismiss && (
        <DismissButton
          icon="close"
          tone={tone}
          label={t('common.close')}
          onPress={() => onDismiss()}
        />
      )}
    </Box>
  );
};

const Box = styled.View`
  flex-direction: row;
  align-items: flex-start;
  gap: 12px;
  padding: 14px 16px;
  border-radius: ${({$isBanner}) => ($isBanner ? 0 : 16)}px;
  background-color: ${({theme, $tone}) => theme.colors[`${$tone}Container`]};
`;

const TextColumn = styled.View`
  flex: 1;
  min-height: 24px;
  justify-content: center;
  gap: 2px;
`;

const Actions = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
`;

const DismissButton = styled(IconButton)`
  margin: -12px;
`;

export default Notice;
