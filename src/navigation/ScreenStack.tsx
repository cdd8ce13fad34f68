import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {useReducedMotion} from '../components/useReducedMotion';
import HomeScreen from '../screens/home/HomeScreen';
import {useTheme} from '../theme/ThemeContext';
import type {Routes} from '../types/routes';
import {innerScreens, type InnerRoute} from './innerScreens';

const Stack = createNativeStackNavigator<Routes>();

const inner = <Name extends InnerRoute>(name: Name) => (
  <Stack.Screen name={name} getComponent={() => innerScreens[name]} />
);

const ScreenStack = () => {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();
  const isMotionReduced = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.line,
      notification: colors.danger,
    },
  };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={({route}) => ({
          title: t(`titles.${route.name}`),
          animation: isMotionReduced ? 'none' : 'default',
          headerBackButtonDisplayMode: 'minimal',
          // The menu would skip a form's question about unsaved changes.
          headerBackButtonMenuEnabled: false,
        })}>
        <Stack.Screen
          name="Home"
          component={HomeScreen}
          options={{headerShown: false}}
        />
        {inner('History')}
        {inner('DayDetail')}
        {inner('EntryEdit')}
        {inner('ShiftEdit')}
        {inner('Tips')}
        {inner('CatchUp')}
        {inner('Totals')}
        {inner('PayCheck')}
        {inner('Backup')}
        {inner('Restore')}
        {inner('Settings')}
        {inner('About')}
        {inner('Licences')}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default ScreenStack;
