import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const SWIPE_DISTANCE = 70;
const QUICKLY = { duration: 180 };
const FITTED = { scale: 1, x: 0, y: 0 };

type Pose = typeof FITTED;
type Size = { width: number; height: number };

interface ZoomOptions {
  frame: Size;
  /** The picture as it fits the frame. */
  picture: Size;
  /** A sideways drag while the whole picture shows. */
  onSwipe(step: 1 | -1): void;
}

/** Pinch, double tap and drag over a picture that is centred in its frame. */
export function useZoom({ frame, picture, onSwipe }: ZoomOptions) {
  const pose = useSharedValue(FITTED);

  function keptInFrame({ scale, x, y }: Pose): Pose {
    'worklet';
    const slackX = Math.max(0, picture.width * scale - frame.width) / 2;
    const slackY = Math.max(0, picture.height * scale - frame.height) / 2;
    return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
  }

  /** The point under the fingers stays under them. */
  function zoomedAround(factor: number, left: number, top: number): Pose {
    'worklet';
    const from = pose.get();
    const scale = clamp(from.scale * factor, 1, MAX_SCALE);
    const growth = scale / from.scale;
    const [x, y] = [left - frame.width / 2, top - frame.height / 2];
    return keptInFrame({ scale, x: x - (x - from.x) * growth, y: y - (y - from.y) * growth });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    pose.set(zoomedAround(scaleChange, focalX, focalY)),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(12)
    .onEnd(({ x, y }) => {
      const next = pose.get().scale > 1 ? FITTED : zoomedAround(DOUBLE_TAP_SCALE, x, y);
      pose.set(withTiming(next, QUICKLY));
    });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const { scale, x, y } = pose.get();
      if (scale > 1) pose.set(keptInFrame({ scale, x: x + changeX, y: y + changeY }));
      else if (numberOfPointers === 1) pose.set({ ...FITTED, x: x + changeX });
    })
    .onEnd(() => {
      const { scale, x } = pose.get();
      if (scale > 1) return;
      pose.set(withTiming(FITTED, QUICKLY));
      if (Math.abs(x) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, x < 0 ? 1 : -1);
    });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    style: useAnimatedStyle(() => {
      const { scale, x, y } = pose.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    zoomBy: (factor: number) =>
      pose.set(withTiming(zoomedAround(factor, frame.width / 2, frame.height / 2), QUICKLY)),
    zoomAround: (factor: number, left: number, top: number) =>
      pose.set(zoomedAround(factor, left, top)),
  };
}
