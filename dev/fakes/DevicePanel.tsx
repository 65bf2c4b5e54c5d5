import {type DeviceSettings, useDeviceState} from './deviceState';
import {emitIncomingUrl} from './fakeLinks';
import {requestBrowserPosition} from './fakeLocation';
import {pressNotification} from './fakeNotifier';

const SETTINGS: [keyof DeviceSettings, string][] = [
  ['hasGpsSignal', 'GPS has a signal'],
  ['hasMapApp', 'A map app is installed'],
  ['allowsNotifications', 'Notifications are allowed'],
];

function RecentLinks({title, urls}: {title: string; urls: string[]}) {
  return (
    <section>
      <h2>{title}</h2>
      {urls.length === 0 && 'None yet.'}
      {urls.slice(-3).map((url, index) => (
        <a key={index} href={url} target="_blank" rel="noreferrer">
          {url}
        </a>
      ))}
    </section>
  );
}

/** Shows what the phone's operating system would, beside the app's frame. */
export function DevicePanel() {
  const state = useDeviceState();
  return (
    <>
      <h1>Berm preview</h1>
      <p>Test logins are listed in dev/README.md.</p>
      <h2>Phone</h2>
      {SETTINGS.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={state[name]}
            onChange={() => useDeviceState.setState({[name]: !state[name]})}
          />{' '}
          {label}
        </label>
      ))}
      <button onClick={requestBrowserPosition}>
        Use my position, not Tres Cantos
      </button>
      <form action={form => emitIncomingUrl(String(form.get('url')))}>
        <label>
          Open a link <input name="url" placeholder="berm://tracks/…" />
        </label>
      </form>
      <h2>Notifications</h2>
      {state.notifications.length === 0 && 'None yet.'}
      {state.notifications.map(notification => (
        <button
          key={notification.id}
          className="notification"
          onClick={() => pressNotification(notification)}>
          <b>{notification.title}</b>
          <br />
          {notification.body}
        </button>
      ))}
      <RecentLinks title="Opened links" urls={state.openedUrls} />
      <RecentLinks title="Shared links" urls={state.sharedUrls} />
    </>
  );
}
