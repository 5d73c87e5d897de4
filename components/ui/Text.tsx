import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { FONTS, TYPE, type ColourName } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  colour?: ColourName;
  weight?: keyof typeof FONTS;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  colour = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const colours = useColours();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        TYPE[variant],
        { color: colours[colour], textAlign: align },
        weight && FONTS[weight],
        style,
      ]}
      {...props}
    />
  );
}
