import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AppParamList } from '../navigation/types';

/** `useNavigation`, typed with the stack actions `push`, `replace` and `popTo`: every screen is inside a stack. */
export const useAppNavigation = useNavigation<NativeStackNavigationProp<AppParamList>>;
