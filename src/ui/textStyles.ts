import { StyleSheet, type TextStyle } from 'react-native';

import { TYPE } from './theme';

export const textStyles: Record<keyof typeof TYPE, TextStyle> = StyleSheet.create(TYPE);
