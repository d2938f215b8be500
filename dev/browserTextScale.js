import { Dimensions } from 'react-native';
import { TEXT_VARIANTS } from '../src/constants/typography';

/**
 * Imitates the phone's text size setting, which a browser lacks: it reports `textScale` as the font
 * scale, and enlarges each text variant up to the variant's own limit.
 */
export function setBrowserTextScale(textScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale: textScale });

  const rules = Object.values(TEXT_VARIANTS).map(({ fontSize, lineHeight, maxScale }) => {
    const scale = Math.min(textScale, maxScale);
    // Icons also have an inline font size, but no line height.
    return `:is(input, [style*="line-height"])[style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  const styleElement = document.createElement('style');
  styleElement.textContent = rules.join('\n');
  document.head.append(styleElement);
}
