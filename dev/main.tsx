import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import App from '../App';
import Panel from './Panel';
import {services} from './standIns/services';

// The sheet's text input asks for this, and react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// A browser scrolls an `overflow: hidden` view to reveal a focused input, which
// displaces a sheet that is still opening. A phone does not.
function resetClippedScroll({target}: Event) {
  if (
    target instanceof HTMLDivElement &&
    getComputedStyle(target).overflowY === 'hidden'
  ) {
    target.scrollTop = 0;
  }
}
document.addEventListener('scroll', resetClippedScroll, {capture: true});

const rootAt = (id: string) => createRoot(document.getElementById(id)!);
const phone = rootAt('phone');

phone.render(<App services={services} />);
rootAt('panel').render(<Panel stopApp={() => phone.unmount()} />);
