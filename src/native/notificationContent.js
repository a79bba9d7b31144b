import {
  AndroidCategory,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from '@notifee/react-native';
import {PALETTES} from '../assets/themes';

const OPEN_APP_ACTION = {id: 'default', launchActivity: 'default'};
const HTML_ESCAPES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>'};

// The SOS channel is silent because the alarm plays apart from notifications.
const CHANNELS_BY_KIND = {
  ongoing: {importance: AndroidImportance.LOW, badge: false, vibration: false},
  message: {importance: AndroidImportance.HIGH, sound: 'default'},
  alert: {importance: AndroidImportance.HIGH, sound: 'default'},
  sos: {importance: AndroidImportance.HIGH, vibration: false},
};

// PRIVATE would still show a message's text under Android's default settings.
const OPTIONS_BY_KIND = {
  ongoing: {
    category: AndroidCategory.SERVICE,
    visibility: AndroidVisibility.PUBLIC,
    autoCancel: false,
    ongoing: true,
    showTimestamp: false,
  },
  message: {
    category: AndroidCategory.MESSAGE,
    visibility: AndroidVisibility.SECRET,
  },
  alert: {
    category: AndroidCategory.STATUS,
    visibility: AndroidVisibility.PRIVATE,
  },
  sos: {
    category: AndroidCategory.ALARM,
    visibility: AndroidVisibility.PUBLIC,
    autoCancel: false,
  },
};

const FULL_SCREEN_OPTIONS = {
  fullScreenAction: OPEN_APP_ACTION,
  lightUpScreen: true,
};

// A group's child does not alert when only the group's summary may.
const SILENT_OPTIONS = {
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
  onlyAlertOnce: true,
};

// Notifee parses titles and bodies as HTML.
const escapeHtml = text =>
  text.replace(/[&<>\n]/g, character => HTML_ESCAPES[character]);

const getAlertOptions = (kind, isSilent) => {
  if (isSilent) {
    return SILENT_OPTIONS;
  }
  return kind === 'sos' ? FULL_SCREEN_OPTIONS : {};
};

/** Returns Notifee's description of the channel for one kind of notification. */
export const createChannel = (kind, name) => ({
  id: kind,
  name,
  ...CHANNELS_BY_KIND[kind],
});

/** Returns Notifee's description of a notification. */
export const createNotification = (kind, title, body, options) => {
  const {id = kind, route = null, isSilent = false} = options;
  const bodyHtml = escapeHtml(body);
  return {
    id,
    title: escapeHtml(title),
    body: bodyHtml,
    data: {route: JSON.stringify(route)},
    android: {
      channelId: kind,
      smallIcon: 'ic_notification',
      color: PALETTES[0].primary,
      pressAction: OPEN_APP_ACTION,
      showTimestamp: true,
      ...(body && {style: {type: AndroidStyle.BIGTEXT, text: bodyHtml}}),
      ...OPTIONS_BY_KIND[kind],
      ...getAlertOptions(kind, isSilent),
    },
  };
};

/** Returns the route given to `createNotification`, or null. */
export const getNotificationRoute = notification =>
  JSON.parse(notification.data.route);
