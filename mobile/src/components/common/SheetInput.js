import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform, TextInput } from 'react-native';

// The sheet's own input keeps it above the keyboard on a phone, but throws on blur in a browser.
const SheetInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

export default SheetInput;
