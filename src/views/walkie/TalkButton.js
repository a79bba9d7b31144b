import {useTranslation} from 'react-i18next';
import {Animated} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {MAX_TALK_MS} from '../../voice/voiceLimits';
import {useTransitionValue} from '../hooks/useTransitionValue';
import AppText from '../kit/AppText';
import Halo, {HALO_CORE_RATIO} from '../kit/Halo';
import Icon from '../kit/Icon';
import Touchable from '../kit/Touchable';
import {describeButton} from './describeWalkie';
import LevelMeter from './LevelMeter';
import {useElapsedMs} from './useElapsedMs';
import {usePerson} from './usePerson';
import {useTalkHandlers} from './useTalkHandlers';

const VARIANTS = {
  ready: {fill: 'primary', tone: 'onPrimary', halo: 'accent'},
  live: {fill: 'successFill', tone: 'onPrimary', halo: 'success'},
  unheard: {fill: 'dangerContainer', tone: 'danger', halo: 'danger'},
  fix: {fill: 'surface', tone: 'accent', halo: 'accent'},
  neutral: {fill: 'surfaceVariant', tone: 'text', halo: 'outline'},
};

const PRESSED_SCALE = 0.96;
const COMPACT_DIAMETER_DP = 180;

const TalkButton = ({view, haloSize}) => {
  const {t} = useTranslation();
  const {colors, nameColors, shadows} = useTheme();
  const {variant, icon, label, caption} = describeButton(t, view);
  const {fill, tone, halo} = VARIANTS[variant];
  const speaker = usePerson(view.incoming?.speakerId);
  const elapsedMs = useElapsedMs(view.talkStartedAt);
  const handlers = useTalkHandlers(view);
  const scale = useTransitionValue(view.isPressed ? PRESSED_SCALE : 1);
  const diameter = Math.round(haloSize * HALO_CORE_RATIO);
  const isCompact = diameter < COMPACT_DIAMETER_DP;
  const iconSize = Math.round(diameter * (isCompact ? 0.26 : 0.3));

  return (
    <Halo
      size={haloSize}
      color={view.incoming ? nameColors[speaker.color] : colors[halo]}
      progress={elapsedMs / MAX_TALK_MS}
    >
      <Raised
        $diameter={diameter}
        $fill={fill}
        style={{boxShadow: shadows.floating, transform: [{scale}]}}
      >
        <Face
          label={caption ? `${label}, ${caption}` : label}
          $diameter={diameter}
          {...handlers}
        >
          {icon ? (
            <Icon name={icon} size={iconSize} tone={tone} />
          ) : (
            <LevelMeter
              barCount={Math.round(diameter / 15)}
              barWidth={5}
              gap={4}
              height={iconSize}
              tone={tone}
            />
          )}
          <AppText
            variant="heading"
            size={isCompact ? 15 : 18}
            tone={tone}
            maxScale={isCompact ? 1 : 1.15}
            numberOfLines={caption ? 2 : 3}
            adjustsFontSizeToFit
            isCentered
          >
            {label}
          </AppText>
          {caption && (
            <Caption
              variant="secondary"
              size={isCompact ? 12 : 14}
              tone={tone}
              maxScale={1}
              numberOfLines={1}
            >
              {caption}
            </Caption>
          )}
        </Face>
      </Raised>
    </Halo>
  );
};

const Raised = styled(Animated.View)`
  border-radius: ${({$diameter}) => $diameter / 2}px;
  background-color: ${({theme, $fill}) => theme.colors[$fill]};
`;

const Face = styled(Touchable)`
  width: ${({$diameter}) => $diameter}px;
  height: ${({$diameter}) => $diameter}px;
  border-radius: ${({$diameter}) => $diameter / 2}px;
  padding: 0 ${({$diameter}) => Math.round($diameter * 0.08)}px;
  align-items: center;
  justify-content: center;
  gap: 4px;
`;

const Caption = styled(AppText)`
  max-width: 80%;
  margin-top: -4px;
`;

export default TalkButton;
