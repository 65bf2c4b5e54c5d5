import {Screen} from '../../components/Screen';

export function TracksScreen() {
  return <Screen />;
}
