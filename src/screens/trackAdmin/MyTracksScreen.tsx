import {Screen} from '../../components/Screen';

export function MyTracksScreen() {
  return <Screen />;
}
