import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import type * as VisionCamera from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../../libs/ports/journal';

export function PhoneViewfinder({ ref, facing, active, onReadyChange, onError }: ViewfinderProps) {
  // Loading the library starts the phone's camera stack, so it waits until the camera is opened.
  const {
    Camera,
    CommonResolutions,
    usePhotoOutput,
  }: typeof VisionCamera = require('react-native-vision-camera');
  // The smallest common size above the one that is kept.
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(ref, () => ({
    capture: async () => `file://${(await output.capturePhotoToFile({}, {})).filePath}`,
  }));
  return (
    <Camera
      device={facing}
      outputs={[output]}
      isActive={active}
      onStarted={() => onReadyChange(true)}
      onStopped={() => onReadyChange(false)}
      onInterruptionStarted={() => onReadyChange(false)}
      onInterruptionEnded={() => onReadyChange(true)}
      onError={onError}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      // Android's default surface ignores the rounded corners around it.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  );
}
