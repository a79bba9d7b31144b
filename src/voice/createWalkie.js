import {createDeadlineTimer} from '../utils/createDeadlineTimer';
import {createFloor, TURN_TIMEOUT_MS} from './createFloor';
import {createLivePlayer} from './createLivePlayer';
import {createReceiver} from './createReceiver';
import {createTalker} from './createTalker';
import {chooseTransmission, isGroupClaim, shouldYieldTo} from './floorRules';

/**
 * Live push-to-talk. Every change ends in `updateWalkie`, which decides who
 * talks, who waits and who is heard.
 * @param canPlay False while live voice must stay silent.
 */
export const createWalkie = (parts, {canPlay, onUpdate}) => {
  const {mesh, peers, services, events} = parts;
  const {clock} = services;
  const refusedTransmissions = new WeakSet();
  let selected = null;
  let blockerId = null;
  let wasEngaged = false;

  const onChange = () => updateWalkie();
  const isTransmitting = () => Boolean(talker.getPress()?.transmitter);
  const isEngaged = () =>
    isTransmitting() || (selected !== null && !isDemoted(selected));

  // While it runs, the floor is kept for the first phone that waits.
  const turnTimer = createDeadlineTimer(clock, onChange);
  const floor = createFloor(parts, {isEngaged, onChange});
  const talker = createTalker(parts, {floor, onChange});
  const livePlayer = createLivePlayer(parts, {onDrained: onChange});
  const receiver = createReceiver(parts, {
    onStart: transmission => {
      floor.recordStart(transmission);
      updateWalkie();
    },
    onEnd: (transmission, ending) => {
      floor.recordEnd(transmission, ending);
      updateWalkie();
    },
    onOverrun: floor.demoteSpeaker,
  });

  const isMuted = peerId => Boolean(peers.getPeer(peerId)?.muted);
  const isDemoted = ({speakerId}) => floor.isDemoted(speakerId);
  const isAudible = ({speakerId}) =>
    canPlay() &&
    !isTransmitting() &&
    !isMuted(speakerId) &&
    !mesh.isBlocked(speakerId);

  const getContenders = () =>
    receiver
      .getTransmissions()
      .filter(claim => !isDemoted(claim) && !mesh.isBlocked(claim.speakerId));

  const hasListener = recipientId =>
    recipientId === null
      ? mesh.getReachablePeers().length > 0
      : mesh.getRoute(recipientId) !== null;

  const isPreempted = claim =>
    floor.isBusy(claim.recipientId) ||
    getContenders().some(incoming => shouldYieldTo(claim, incoming));

  // After one-to-one talk, the recipient's own talk is an answer, not an overlap.
  const isEndedClaimPreempted = claim =>
    isGroupClaim(claim) ? isPreempted(claim) : floor.isBusy(claim.recipientId);

  const updateSelectedTransmission = () => {
    const chooseAmong = transmissions =>
      chooseTransmission({transmissions, current: selected, isMuted});
    selected = isTransmitting()
      ? null
      : chooseAmong(getContenders()) ??
        chooseAmong(receiver.getTransmissions());
    livePlayer.selectTransmission(selected, isAudible);
    if (selected && isGroupClaim(selected)) {
      floor.recordHolder(selected);
    }
  };

  const findBlockerId = claim => {
    const heard = selected ?? livePlayer.getPlayingTransmission();
    const isRecipientBusy = floor.isBusy(claim.recipientId);
    if (heard && !isRecipientBusy) {
      floor.recordBlocker(claim, heard);
    }
    if (heard && !isDemoted(heard)) {
      return heard.speakerId;
    }
    if (isRecipientBusy) {
      return claim.recipientId;
    }
    const isTurnReserved = isGroupClaim(claim) && turnTimer.isPending();
    return (isTurnReserved && floor.findRequestAhead(claim)?.speakerId) || null;
  };

  const advancePress = ({claim}) => {
    blockerId = findBlockerId(claim);
    if (blockerId) {
      talker.startWaiting();
    } else if (hasListener(claim.recipientId)) {
      talker.startTransmitting();
      updateSelectedTransmission();
    } else {
      talker.failPress('TALK_UNREACHABLE');
    }
  };

  const answerCallers = () => {
    if (isEngaged()) {
      getContenders()
        .filter(claim => !isGroupClaim(claim) && claim !== selected)
        .filter(claim => !refusedTransmissions.has(claim))
        .forEach(claim => {
          refusedTransmissions.add(claim);
          floor.refuseCaller(claim);
        });
    } else if (wasEngaged) {
      floor.inviteCaller();
    }
    wasEngaged = isEngaged();
  };

  const updateWalkie = () => {
    blockerId = null;
    talker.checkEndedPress(isEndedClaimPreempted);
    if (isTransmitting() && isPreempted(talker.getPress().claim)) {
      talker.yieldFloor();
    }
    updateSelectedTransmission();
    if (talker.getPress() && !isTransmitting()) {
      advancePress(talker.getPress());
    }
    answerCallers();
    onUpdate();
  };

  const getTalkStatus = () => {
    if (!talker.getPress()) {
      return 'idle';
    }
    return isTransmitting() ? 'talking' : 'waiting';
  };

  const getState = () => {
    const press = talker.getPress();
    const heard = livePlayer.getPlayingTransmission() ?? selected;
    return {
      talkStatus: getTalkStatus(),
      talkStartedAt: press?.startedAt ?? null,
      wasPreempted: press?.wasPreempted ?? false,
      isUnheard: press?.isUnheard ?? false,
      blockerId,
      incoming: heard,
      isIncomingAudible: heard !== null && isAudible(heard),
    };
  };

  events.on('transmissionEnded', transmission => {
    if (isGroupClaim(transmission)) {
      turnTimer.setDeadline(clock.getMonotonicMs() + TURN_TIMEOUT_MS);
    }
  });
  mesh.on('stopped', () => {
    talker.endPressWithoutCheck();
    receiver.endAllTransmissions();
    updateWalkie();
  });

  const withUpdate =
    action =>
    (...parameters) => {
      action(...parameters);
      updateWalkie();
    };

  return {
    getState,
    updateWalkie,
    isPressed: () => talker.getPress() !== null && !talker.isReleased(),
    beginPress: withUpdate(talker.beginPress),
    releasePress: withUpdate(talker.releasePress),
    endPress: withUpdate(talker.endPress),
  };
};
