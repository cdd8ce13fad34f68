// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {services} from './src/native/services';

const Downbook = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Downbook);
