import styled from 'styled-components/native';

import AppText from './AppText';
import Icon from './Icon';

const VARIANTS = {
  neutral: {tone: 'secondaryText', fill: 'surfaceVariant'},
  success: {tone: 'success', fill: 'successContainer'},
  danger: {tone: 'danger', fill: 'dangerContainer'},
};

const Tag = ({label, icon, variant = 'neutral'}) => {
  const {tone, fill} = VARIANTS[variant];
  return (
    <Pill $fill={fill}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="caption" tone={tone} maxScale={1.3} isBold>
        {label}
      </AppText>
    </Pill>
  );
};

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 16px;
  background-color: ${({theme, $fill}) => theme.colors[$fill]};
`;

export default Tag;
