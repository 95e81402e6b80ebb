/** `#abc` or `#aabbcc`. */
export const HEX_COLOUR = /^#(?:[0-9a-f]{3}){1,2}$/i;

function luminance(hex: string): number {
  const digits = hex.length === 4 ? hex.slice(1).replace(/./g, '$&$&') : hex.slice(1);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(digits.slice(index * 2, index * 2 + 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** White where it reaches WCAG's contrast of 4.5 on a client's colour, else black, which then does. */
export function textColourOn(background: string): string {
  return 1.05 / (luminance(background) + 0.05) >= 4.5 ? '#ffffff' : '#000000';
}
