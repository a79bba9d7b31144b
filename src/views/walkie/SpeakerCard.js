import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled, {useTheme} from 'styled-components/native';

import {useFormat} from '../hooks/useFormat';
import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import {describeSpeaker} from './describeWalkie';
import {formatHops} from './formatHops';
import LevelMeter from './LevelMeter';
import PersonAvatar from './PersonAvatar';
import {useElapsedMs} from './useElapsedMs';
import {usePerson} from './usePerson';

const SpeakerCard = ({transmission, maxScale}) => {
  const {t} = useTranslation();
  const {nameColors, shadows} = useTheme();
  const {formatDuration} = useFormat();
  const {speakerId, hops, startedAt} = transmission;
  const {label, color} = usePerson(speakerId);
  const isAudible = useSelector(state => state.voice.isIncomingAudible);
  const elapsed = formatDuration(useElapsedMs(startedAt));
  const note = isAudible ? formatHops(t, hops) : t('walkie.status.silenced');

  return (
    <Surface accessible style={{boxShadow: shadows.card}}>
      <PersonAvatar personId={speakerId} size={44} />
      <TextColumn>
        <AppText variant="label" maxScale={maxScale} numberOfLines={2} isBold>
          {describeSpeaker(t, transmission, label)}
        </AppText>
        <AppText
          variant="secondary"
          tone="secondaryText"
          maxScale={maxScale}
          isTabular
        >
          {`${note} · ${elapsed}`}
        </AppText>
      </TextColumn>
      {isAudible ? (
        <LevelMeter barCount={10} height={30} color={nameColors[color]} />
      ) : (
        <Icon name="volume-off" />
      )}
    </Surface>
  );
};

const Surface = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  margin: 0 8px;
  padding: 10px 14px;
  border-radius: 16px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const TextColumn = styled.View`
  flex: 1;
`;

export default SpeakerCard;
