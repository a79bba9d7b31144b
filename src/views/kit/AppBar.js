import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import TalkingStrip from '../walkie/TalkingStrip';
import AppText from './AppText';
import IconButton from './IconButton';

const MAX_TEXT_SCALE = 1.15;

/** `children` replace the title block, for a search field or a richer title. */
const AppBar = ({
  title,
  titleIcon,
  subtitle,
  leading,
  actions,
  onBack,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();

  return (
    <>
      <Bar $topInset={top}>
        <IconButton
          icon="arrow-back"
          variant="header"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        {leading}
        <TitleBlock $hasLeading={Boolean(leading)}>
          {children ?? (
            <TitleRow>
              <Title
                role="heading"
                variant="heading"
                tone="onHeader"
                maxScale={MAX_TEXT_SCALE}
                numberOfLines={subtitle ? 1 : 2}
              >
                {title}
              </Title>
              {titleIcon}
            </TitleRow>
          )}
          {subtitle ? (
            <AppText
              variant="secondary"
              size={13}
              tone="onHeader"
              maxScale={MAX_TEXT_SCALE}
              numberOfLines={2}
            >
              {subtitle}
            </AppText>
          ) : null}
        </TitleBlock>
        {actions}
      </Bar>
      <TalkingStrip />
    </>
  );
};

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: ${({$topInset}) => $topInset + 60}px;
  padding: ${({$topInset}) => $topInset + 4}px 4px 4px;
  border-bottom-width: 1px;
  border-color: ${({theme}) => theme.colors.headerControl};
  background-color: ${({theme}) => theme.colors.header};
`;

const TitleBlock = styled.View`
  flex: 1;
  margin-start: ${({$hasLeading}) => ($hasLeading ? 12 : 4)}px;
  margin-end: 4px;
`;

const TitleRow = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
`;

const Title = styled(AppText)`
  flex-shrink: 1;
`;

export default AppBar;
