import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../../libs/ports/journal';

export function PhoneViewfinder({ ref, facing, active, onError }: ViewfinderProps) {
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
      onError={onError}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      // Android's default surface ignores the rounded corners around it.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  );
}
