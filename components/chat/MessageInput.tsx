import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text, TextInput, View, type TextInputKeyPressEvent } from 'react-native';

import { FONTS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles, useColours } from '@/hooks/useTheme';

const IS_BROWSER = Platform.OS === 'web';
const LINE_HEIGHT = 22;
// Safari reports the Enter that ends a composition by this code alone.
const COMPOSING_KEY_CODE = 229;

interface MessageInputProps {
  value: string;
  onChange(text: string): void;
  onSubmit(): void;
  /** Inside the pill, after the text. */
  children: ReactNode;
}

/** At a desk Enter sends, unless it takes Shift or is choosing a Chinese or Japanese character. */
function asksToSend({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as unknown as KeyboardEvent;
  if (!IS_BROWSER || key !== 'Enter' || shiftKey || isComposing) return false;
  return keyCode !== COMPOSING_KEY_CODE && !window.matchMedia('(pointer: coarse)').matches;
}

/** A pill that grows with its text, up to six lines. */
export function MessageInput({ value, onChange, onSubmit, children }: MessageInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { placeholder } = useColours();
  const [focused, setFocused] = useState(false);

  function sendOnEnter(event: TextInputKeyPressEvent) {
    if (!asksToSend(event)) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <View style={[styles.pill, focused && styles.focused]}>
      <View style={styles.field}>
        {/* A textarea does not grow by itself, so it is stretched over an unseen copy of its text. */}
        {IS_BROWSER && <Text aria-hidden style={[styles.text, styles.unseen]}>{`${value} `}</Text>}
        <TextInput
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.placeholder')}
          placeholderTextColor={placeholder}
          maxFontSizeMultiplier={2}
          value={value}
          onChangeText={onChange}
          onKeyPress={sendOnEnter}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.text, IS_BROWSER && styles.stretched]}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colours.inset,
  },
  focused: { boxShadow: `0 0 0 1.5px ${colours.brand}` },
  field: { flex: 1 },
  text: {
    minHeight: TOUCH_TARGET,
    maxHeight: TOUCH_TARGET + 5 * LINE_HEIGHT,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.small,
    paddingVertical: (TOUCH_TARGET - LINE_HEIGHT) / 2,
    ...FONTS.regular,
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
    color: colours.text,
  },
  unseen: { opacity: 0, overflow: 'hidden' },
  stretched: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
