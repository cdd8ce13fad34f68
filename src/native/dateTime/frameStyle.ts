import type {ViewStyle} from 'react-native';
import type {DateTimeFieldProps} from '../../types/services';

/** The box around the value, drawn like the app's text inputs. */
export const frameStyle = (look: DateTimeFieldProps['look']): ViewStyle => ({
  minHeight: 48,
  paddingHorizontal: 12,
  paddingVertical: 6,
  alignItems: 'flex-start',
  justifyContent: 'center',
  borderRadius: 8,
  borderWidth: 1,
  borderColor: look.border,
  backgroundColor: look.background,
});
