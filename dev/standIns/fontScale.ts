// The phone's text size setting, which react-native-web does not have.
import {Dimensions, StyleSheet} from 'react-native';
import {textVariants} from '../../src/theme';
import {getDeviceState, subscribeToDeviceValue} from './deviceState';

/** Multiplies the size and line height of every text variant by `--font-scale`. */
function makeTextRulesScalable(): void {
  // react-native-web shares one CSS rule among all styles with the same value.
  StyleSheet.create({...textVariants});
  const rules = Array.from(document.styleSheets)
    .filter(sheet => sheet.href === null)
    .flatMap(sheet => Array.from(sheet.cssRules))
    .filter(rule => rule instanceof CSSStyleRule);
  for (const {style} of rules) {
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (style.length === 1 && value.endsWith('px')) {
        style.setProperty(
          property,
          `calc(${value} * min(var(--font-scale), var(--max-font-scale)))`,
        );
      }
    }
  }
}

function applyFontScale(): void {
  const {fontScale} = getDeviceState();
  document.documentElement.style.setProperty('--font-scale', `${fontScale}`);
  Dimensions.get('window').fontScale = fontScale;
}

export function installFontScaleSimulation(): void {
  makeTextRulesScalable();
  applyFontScale();
  // Each resize resets `fontScale` to 1. This listener runs before those of the app.
  Dimensions.addEventListener('change', applyFontScale);
  subscribeToDeviceValue('fontScale', () =>
    window.visualViewport?.dispatchEvent(new Event('resize')),
  );
}
