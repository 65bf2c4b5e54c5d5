import {Screen} from '../../components/Screen';

export function LocationPromptScreen() {
  return <Screen />;
}
