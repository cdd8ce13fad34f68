import {View} from 'react-native';
import AppText from './AppText';
import {layout} from './layout';

const FigureLine = ({label, value}: {label: string; value: string}) => (
  <View accessible style={layout.spread}>
    <AppText>{label}</AppText>
    <AppText strong>{value}</AppText>
  </View>
);

export default FigureLine;
