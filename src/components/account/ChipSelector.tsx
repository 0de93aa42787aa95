import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip, ChipRow } from '../actions/Chip';

export type ChipOption = { id: string } & Omit<ComponentProps<typeof Chip>, 'selected' | 'onPress'>;

interface ChipSelectorProps {
  options: readonly ChipOption[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  /** Follows the last chip. */
  children?: ReactNode;
}

/** A single choice in a row of chips that keeps the selected one in view. */
export function ChipSelector({ options, selectedId, onSelect, children }: ChipSelectorProps) {
  const rowRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [centers, setCenters] = useState<Partial<Record<string, number>>>({});
  const selectedCenter = selectedId === undefined ? undefined : centers[selectedId];

  useEffect(() => {
    if (selectedCenter !== undefined) {
      rowRef.current?.scrollTo({
        x: Math.max(0, selectedCenter - windowWidth / 2),
        animated: !isMotionReduced,
      });
    }
  }, [selectedCenter, windowWidth, isMotionReduced]);

  return (
    <ChipRow ref={rowRef}>
      {options.map(({ id, ...chipProps }) => (
        <View
          key={id}
          onLayout={({ nativeEvent: { layout } }) =>
            setCenters((current) => ({ ...current, [id]: layout.x + layout.width / 2 }))
          }
        >
          <Chip {...chipProps} selected={id === selectedId} onPress={() => onSelect(id)} />
        </View>
      ))}
      {children}
    </ChipRow>
  );
}
