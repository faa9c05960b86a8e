// CSS shows the pressed state. Pressable would render on hover, focus, press and release, before the tap's own work.
import type { KeyboardEvent, ReactNode } from 'react';
import { View } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY, type TouchableProps } from './touchable-props';

const DATA_SET = { touchable: '' };

const styleSheet = new CSSStyleSheet();
styleSheet.replaceSync(`
  [data-touchable] { cursor: pointer; touch-action: manipulation; user-select: none; }
  [data-touchable]:focus-visible { outline-offset: -2px; }
  [data-touchable]:active { opacity: ${PRESSED_OPACITY}; }
  [data-touchable][aria-disabled] { cursor: default; opacity: ${DISABLED_OPACITY}; }
`);
document.adoptedStyleSheets.push(styleSheet);

/** Only a <button> turns these keys into a click by itself. */
function clickOnKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== 'Enter' && event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

export function Touchable({ role = 'button', disabled, onPress, ...props }: TouchableProps): ReactNode {
  const browserProps = {
    dataSet: DATA_SET,
    onClick: disabled ? undefined : (): void => onPress(),
    onKeyDown: role === 'button' ? undefined : clickOnKey,
  };
  return <View {...props} {...browserProps} role={role} aria-disabled={disabled} tabIndex={disabled ? -1 : 0} />;
}
