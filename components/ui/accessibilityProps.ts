import type { ViewProps } from 'react-native';

type KeyEvent = { nativeEvent: { key: string }; preventDefault: () => void };

/** Props that run a handler for each hardware key, by its `KeyboardEvent.key` name. */
export function getKeyboardProps(handlersByKey: Record<string, () => void>) {
  return {
    onKeyDown(event: KeyEvent) {
      const handler = handlersByKey[event.nativeEvent.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}

export type AdjustableValue = {
  label: string;
  /** `value`, `min` and `max` are integers: native accessibility values cannot be fractions. */
  value: number;
  min: number;
  max: number;
  step: number;
  valueText: string;
  onChange: (value: number) => void;
};

/** Props that make a draggable control operable by screen reader and keyboard. */
export function getAdjustableProps(adjustable: AdjustableValue): ViewProps {
  const { label, value, min, max, step, valueText, onChange } = adjustable;
  const incrementValue = () => onChange(Math.min(value + step, max));
  const decrementValue = () => onChange(Math.max(value - step, min));
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'increment' ? incrementValue() : decrementValue(),
    ...getKeyboardProps({
      ArrowRight: incrementValue,
      ArrowUp: incrementValue,
      ArrowLeft: decrementValue,
      ArrowDown: decrementValue,
      Home: () => onChange(min),
      End: () => onChange(max),
    }),
  };
}
