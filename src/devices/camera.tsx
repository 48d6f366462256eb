import { Camera as Permissions, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { Camera } from './sight.types';

export const camera: Camera = {
  requestAccess: async () => (await Permissions.requestCameraPermissionsAsync()).granted,
  Preview: ({ onFailure }) => <CameraView facing="back" onMountError={onFailure} style={StyleSheet.absoluteFill} />,
};
