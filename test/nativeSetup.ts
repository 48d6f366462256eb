import { TextInput } from 'react-native';

// React Native's mock lacks this method of a real element. With it, fields keep the order in which they mounted.
TextInput.prototype.compareDocumentPosition = () => 0;
