/** The phone's notification shade. Pressing an entry opens the app. */
const NotificationList = ({phone}) => {
  const {notifier, system} = phone.fakes;
  const notifications = [...notifier.visible.values()].reverse();

  const pressNotification = notification => {
    notifier.cancel(notification.id);
    system.setForeground(true);
    notifier.pressNotification(notification);
  };

  return (
    <div className="entries">
      {notifications.map(notification => (
        <button
          key={notification.id}
          type="button"
          className={`entry ${notification.kind}`}
          onClick={() => pressNotification(notification)}
        >
          <b>{notification.title}</b>
          <span>{notification.body}</span>
        </button>
      ))}
      {notifier.ongoing && (
        <div className="entry">
          <b>{notifier.ongoing.title}</b>
          <span>{notifier.ongoing.body}</span>
        </div>
      )}
      {notifications.length === 0 && !notifier.ongoing && (
        <p className="hint">No notifications.</p>
      )}
    </div>
  );
};

export default NotificationList;
