import {Children, Fragment} from 'react';
import {View} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {useRowDensity} from '../hooks/useRowDensity';
import Divider from './Divider';
import SectionLabel from './SectionLabel';

/** A raised card of divided rows or, with `isPadded`, of free content. */
const Panel = ({title, isPadded, dividerInset = 64, children}) => {
  const {shadows} = useTheme();
  const {fitsIcon} = useRowDensity();
  return (
    <View>
      {title ? <Title>{title}</Title> : null}
      <Surface $isPadded={isPadded} style={{boxShadow: shadows.card}}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && !isPadded && (
              <Divider inset={fitsIcon ? dividerInset : 16} />
            )}
            {child}
          </Fragment>
        ))}
      </Surface>
    </View>
  );
};

const Title = styled(SectionLabel)`
  margin: 8px 4px;
`;

const Surface = styled.View`
  overflow: hidden;
  border-radius: 16px;
  padding: ${({$isPadded}) => ($isPadded ? 16 : 0)}px;
  gap: ${({$isPadded}) => ($isPadded ? 12 : 0)}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

export default Panel;
