import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import Tag from '../kit/Tag';
import {describeWaitHint} from './describeWalkie';
import LastTalkChip from './LastTalkChip';

export const FOOTER_HEIGHT_DP = 52;

/** Under the talk button: advice while waiting, otherwise who talked last. */
const TalkFooter = ({view, maxScale, onOpenHistory}) => {
  const {t} = useTranslation();
  const {status, isPressed, incoming, isVoxListening, wasPreempted} = view;
  return (
    <Row>
      {status === 'waiting' && (
        <AppText
          variant="secondary"
          tone={wasPreempted ? 'danger' : 'secondaryText'}
          isBold={wasPreempted}
          maxScale={maxScale}
          isCentered
        >
          {describeWaitHint(t, view)}
        </AppText>
      )}
      {isVoxListening && !isPressed && (
        <Tag variant="success" icon="mic" label={t('walkie.voxListening')} />
      )}
      {!isPressed && !incoming && (
        <LastTalkChip onOpenHistory={onOpenHistory} />
      )}
    </Row>
  );
};

const Row = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  align-content: center;
  justify-content: center;
  gap: 8px;
  min-height: ${FOOTER_HEIGHT_DP}px;
  padding: 0 16px;
`;

export default TalkFooter;
