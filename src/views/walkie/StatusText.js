import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {MAX_TALK_MS} from '../../voice/voiceLimits';
import AppText from '../kit/AppText';
import {describeStatus} from './describeWalkie';
import {useCountdown} from './useCountdown';
import {useElapsedMs} from './useElapsedMs';

const StatusText = ({view, maxScale}) => {
  const {t} = useTranslation();
  const {title, detail} = describeStatus(t, view);
  const isTalking = view.status === 'talking';
  const talkTone = view.isUnheard ? 'danger' : 'success';
  const countdown = useCountdown(useElapsedMs(view.talkStartedAt), MAX_TALK_MS);

  return (
    <Column accessible>
      <AppText
        variant="heading"
        tone={isTalking ? talkTone : 'text'}
        maxScale={maxScale}
        isCentered
      >
        {title}
      </AppText>
      <AppText
        variant="secondary"
        tone={countdown.isEnding ? 'danger' : 'secondaryText'}
        maxScale={maxScale}
        isBold={countdown.isEnding}
        isCentered
        isTabular={isTalking}
      >
        {isTalking ? countdown.text : detail}
      </AppText>
    </Column>
  );
};

const Column = styled.View`
  gap: 2px;
`;

export default StatusText;
