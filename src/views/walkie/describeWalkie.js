// Each function takes `t` and the result of `useWalkieView`.

export const describeSpeaker = (t, {recipientId}, name) =>
  t(recipientId ? 'walkie.status.speakerToYou' : 'walkie.status.speaker', {
    name,
  });

const describeAlone = (t, {targetName: name}) =>
  name
    ? {
        title: t('walkie.status.targetAway', {name}),
        detail: t('walkie.status.targetAwayHint'),
      }
    : {title: t('walkie.status.alone'), detail: t('walkie.status.aloneHint')};

const describeFree = (t, {targetName: name, listenerCount: count}) =>
  name
    ? {
        title: t('walkie.status.private'),
        detail: t('walkie.status.privateHint', {name}),
      }
    : {
        title: t('walkie.status.free'),
        detail: t('walkie.status.listenerCount', {count}),
      };

const describeTalk = (t, {isUnheard, targetName: name}) => {
  if (isUnheard) {
    return t('walkie.status.unheard');
  }
  return t(`walkie.status.${name ? 'talkingTo' : 'talkingToAll'}`, {name});
};

const describeWait = (t, {targetName, blockerName: name}) =>
  targetName
    ? {
        title: t('walkie.status.busy', {name}),
        detail: t('walkie.status.busyHint'),
      }
    : {title: t('walkie.status.next', {name})};

/** Returns the `{title, detail}` above the talk button. */
export const describeStatus = (t, view) => {
  const {status, incoming} = view;
  switch (status) {
    case 'talking':
      return {title: describeTalk(t, view)};
    case 'waiting':
      return describeWait(t, view);
    case 'receiving':
      return {title: describeSpeaker(t, incoming, view.speakerName)};
    case 'alone':
      return describeAlone(t, view);
    case 'free':
      return describeFree(t, view);
    case 'noMicrophone':
      return {
        title: t('walkie.status.noMicrophone'),
        detail: view.isMicrophoneDenied
          ? t('walkie.status.noMicrophoneHint')
          : t('errors.MICROPHONE_BUSY'),
      };
    default:
      return {
        title: t(`walkie.status.${status}`),
        detail: t(`walkie.status.${status}Hint`),
      };
  }
};

const getFinishKey = ({talkStartedAt, isVoxPress, isLatched}) => {
  if (talkStartedAt === null) {
    return 'starting';
  }
  if (isVoxPress) {
    return 'pauseToFinish';
  }
  return isLatched ? 'tapToFinish' : 'release';
};

const describeReadyButton = (t, view) => {
  const {status, isVoxListening, isToggle, targetName: name} = view;
  const pressKey = isToggle ? 'tap' : 'hold';
  const canSpeak = isVoxListening && status === 'free';
  return {
    variant: status === 'free' ? 'ready' : 'neutral',
    icon: canSpeak ? 'record-voice-over' : 'mic',
    label: t(`walkie.button.${canSpeak ? 'speak' : pressKey}`),
    caption: name ? t('walkie.to', {name}) : t('walkie.toEveryone'),
  };
};

const describeButtonAs = (variant, icon, label) => ({variant, icon, label});

/** Returns the talk button's `{variant, icon, label, caption}`. */
export const describeButton = (t, view) => {
  switch (view.status) {
    case 'offline':
      return describeButtonAs(
        'fix',
        'power-settings-new',
        t('common.goOnline'),
      );
    case 'inCall':
      return describeButtonAs(
        'neutral',
        'call',
        t('walkie.button.unavailable'),
      );
    case 'alone':
      return describeButtonAs(
        'neutral',
        'person-off',
        t(`walkie.button.${view.targetName ? 'unavailable' : 'alone'}`),
      );
    case 'noMicrophone':
      return view.isMicrophoneDenied
        ? describeButtonAs('fix', 'mic-off', t('walkie.button.allowMicrophone'))
        : {...describeReadyButton(t, view), icon: 'mic-off'};
    case 'waiting':
      return describeButtonAs(
        'neutral',
        'hourglass-top',
        t('walkie.button.waiting', {name: view.blockerName}),
      );
    case 'talking':
      return describeButtonAs(
        view.isUnheard ? 'unheard' : 'live',
        null,
        t(`walkie.button.${getFinishKey(view)}`),
      );
    default:
      return describeReadyButton(t, view);
  }
};

/** Returns the advice under the button while a press waits. */
export const describeWaitHint = (t, {wasPreempted, isLatched, blockerName}) => {
  const pressKey = isLatched ? 'queued' : 'keepHolding';
  return t(`walkie.${wasPreempted ? 'overruled' : pressKey}`, {
    name: blockerName,
  });
};

/** Returns what TalkBack says when the floor changes. */
export const describeAnnouncement = (t, view) => {
  if (view.status !== 'waiting') {
    return describeStatus(t, view).title;
  }
  return view.wasPreempted
    ? describeWaitHint(t, view)
    : describeButton(t, view).label;
};
