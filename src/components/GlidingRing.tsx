import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { Ring, ringLength, ringStroke } from './Ring';
import { useColors } from './useColors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface GlidingRingProps {
  size: number;
  /** Where it is now, from 1, full, down to 0. */
  share: number;
  emptyInMs: number;
}

/** A ring that empties smoothly on the UI thread, without waking the app's JavaScript. */
export function GlidingRing({ size, share, emptyInMs }: GlidingRingProps): ReactElement {
  const length = ringLength(size);
  const shareLeft = useSharedValue(share);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - shareLeft.get()) }));

  useEffect(() => {
    shareLeft.set(share);
    shareLeft.set(withTiming(0, { duration: emptyInMs, easing: Easing.linear }));
  }, [shareLeft, share, emptyInMs]);

  return (
    <View>
      <Ring size={size} share={0} />
      <View style={styles.fromTop}>
        <Svg width={size} height={size}>
          <AnimatedCircle
            cx={size / 2}
            cy={size / 2}
            r={(size - ringStroke(size)) / 2}
            fill="none"
            stroke={useColors().ring}
            strokeWidth={ringStroke(size)}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            animatedProps={arc}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
