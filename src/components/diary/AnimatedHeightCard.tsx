import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { TRANSITION_MS } from '../../theme/metrics';
import { Card } from '../ui/Card';

interface AnimatedHeightCardProps {
  contentStyle: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A card that animates to each new height of its content. The views below it move with it. */
export function AnimatedHeightCard(props: AnimatedHeightCardProps): ReactNode {
  const { contentStyle, testID, children } = props;
  const height = useSharedValue<number | 'auto'>('auto');
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  function handleContentLayout({ nativeEvent }: LayoutChangeEvent): void {
    const contentHeight = nativeEvent.layout.height;
    // The content of a hidden screen measures 0.
    if (contentHeight === 0) return;
    const isFirstLayout = height.get() === 'auto';
    height.set(
      isFirstLayout ? contentHeight : withTiming(contentHeight, { duration: TRANSITION_MS }),
    );
  }

  return (
    <Card variant="list" testID={testID}>
      <Animated.View style={heightStyle}>
        <View onLayout={handleContentLayout} style={contentStyle}>
          {children}
        </View>
      </Animated.View>
    </Card>
  );
}
