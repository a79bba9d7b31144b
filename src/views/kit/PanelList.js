import {FlashList} from '@shopify/flash-list';
import styled from 'styled-components/native';

import Divider from './Divider';

const CONTENT_STYLE = {padding: 16};
const SCROLL_ANCHOR = {disabled: true};

/** A virtualized list that looks like a `Panel`, for any number of rows. */
const PanelList = ({items, header, empty, dividerInset = 68, renderRow}) => (
  <Column>
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => (
        <Cell $isFirst={index === 0} $isLast={index === items.length - 1}>
          {index > 0 && <Divider inset={dividerInset} />}
          {renderRow(item)}
        </Cell>
      )}
      ListHeaderComponent={header && <HeaderColumn>{header}</HeaderColumn>}
      ListEmptyComponent={empty}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
    />
  </Column>
);

const Column = styled.View`
  flex: 1;
  align-self: center;
  width: 100%;
  max-width: 640px;
`;

const HeaderColumn = styled.View`
  gap: 12px;
  padding-bottom: 12px;
`;

const Cell = styled.View`
  overflow: hidden;
  border-radius: ${({$isFirst, $isLast}) =>
    `${$isFirst ? '16px 16px' : '0 0'} ${$isLast ? '16px 16px' : '0 0'}`};
  background-color: ${({theme}) => theme.colors.surface};
`;

export default PanelList;
