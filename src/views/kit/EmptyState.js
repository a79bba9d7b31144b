import styled, {useTheme} from 'styled-components/native';

import {useScaledWindow} from '../hooks/useScaledWindow';
import AppText from './AppText';
import Halo from './Halo';
import Icon from './Icon';
import ScrollBody from './ScrollBody';

const HALO_SIZE_DP = 144;
const MIN_ILLUSTRATED_HEIGHT_DP = 540;

/** Fills its parent, and scrolls if it must. `children` are the next actions. */
const EmptyState = ({
  icon,
  illustration,
  tone = 'accent',
  title,
  message,
  children,
}) => {
  const {colors} = useTheme();
  const fitsIllustration =
    useScaledWindow().height >= MIN_ILLUSTRATED_HEIGHT_DP;
  return (
    <ScrollBody>
      <Column>
        {fitsIllustration &&
          (illustration ?? (
            <Halo size={HALO_SIZE_DP} color={colors[tone]} hasDisc>
              <Icon name={icon} size={40} tone={tone} />
            </Halo>
          ))}
        {title ? (
          <Title role="heading" variant="heading" size={21} isCentered>
            {title}
          </Title>
        ) : null}
        {message ? (
          <AppText tone="secondaryText" isCentered>
            {message}
          </AppText>
        ) : null}
        {children ? <Actions>{children}</Actions> : null}
      </Column>
    </ScrollBody>
  );
};

const Column = styled.View`
  flex-grow: 1;
  align-self: center;
  align-items: center;
  justify-content: center;
  width: 100%;
  max-width: 400px;
  gap: 8px;
  padding: 0 8px;
`;

const Title = styled(AppText)`
  margin-top: 8px;
`;

const Actions = styled.View`
  align-self: stretch;
  gap: 8px;
  margin-top: 12px;
`;

export default EmptyState;
