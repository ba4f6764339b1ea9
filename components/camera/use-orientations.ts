import { useEffect, useState } from 'react';
import { AppState, Dimensions } from 'react-native';
import { useOrientation, VisionCamera, type CameraOrientation } from 'react-native-vision-camera';

/**
 * How the phone is held, and how its interface lies. On iOS, VisionCamera reads the interface only as its updates
 * start and when the phone turns, so it would miss an interface that turns on the return to the app.
 */
export function useOrientations(): Record<'device' | 'screen', CameraOrientation> {
  const [screen, setScreen] = useState<CameraOrientation>('up');
  useEffect(() => {
    const manager = VisionCamera.createOrientationManager('interface');
    const restart = () => manager.startOrientationUpdates(setScreen);
    restart();
    const watches = [
      AppState.addEventListener('change', restart),
      Dimensions.addEventListener('change', restart),
    ];
    return () => {
      watches.forEach((watch) => watch.remove());
      manager.stopOrientationUpdates();
    };
  }, []);
  // A phone that has only lain flat has no orientation yet.
  return { device: useOrientation('device') ?? screen, screen };
}
