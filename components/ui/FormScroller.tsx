import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';

import { SPACE } from '@/constants/theme';

import { centred } from './Layout';

const PlacesContext = createContext(new Map<View, string[]>());

/** Marks where fields stand, so that a fault in one of them can be brought into view. */
export function FieldPlace({ names, ...view }: ViewProps & { names: string[] }) {
  const places = use(PlacesContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    const place = ref.current;
    if (!place) return;
    places.set(place, names);
    return () => void places.delete(place);
  }, [places, names]);
  return <View ref={ref} collapsable={false} {...view} />;
}

interface FormScrollerProps {
  faults: string[];
  /** Each rise scrolls to the topmost fault. */
  attempts: number;
  /** While a save is under way, when a change would come too late for it. */
  frozen: boolean;
  children: ReactNode;
}

export function FormScroller({ faults, attempts, frozen, children }: FormScrollerProps) {
  const [places] = useState(() => new Map<View, string[]>());
  const scroller = useRef<KeyboardAwareScrollView>(null);
  const content = useRef<View>(null);

  const showFirstFault = useEffectEvent(async (page: View) => {
    const tops = await Promise.all(
      [...places]
        .filter(([, names]) => names.some((name) => faults.includes(name)))
        .map(
          ([place]) =>
            new Promise<number>((resolve) => place.measureLayout(page, (_x, y) => resolve(y))),
        ),
    );
    if (tops.length > 0) scroller.current?.scrollToPosition(0, Math.min(...tops) - SPACE.gutter);
  });

  useEffect(() => {
    if (attempts > 0 && content.current) void showFirstFault(content.current);
  }, [attempts]);

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      enableOnAndroid
      enableResetScrollToCoords={false}
      keyboardShouldPersistTaps="handled"
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, centred('form'), frozen && styles.frozen]}
      >
        <PlacesContext value={places}>{children}</PlacesContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.gutter, padding: SPACE.gutter, paddingBottom: SPACE.section },
  frozen: { pointerEvents: 'none' },
});
