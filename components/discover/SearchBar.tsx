import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';

import { Icon, IconButton, Row, Touchable } from '@/components/ui';
import { FONTS, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import { themedStyles, useColours, useIsCramped, useIsWide } from '@/hooks/useTheme';

import { KEEPS_FOCUS } from './PromptList';
import type { Prompts } from './usePrompts';
import type { Search } from './useSearch';

interface SearchBarProps {
  search: Search;
  prompts: Prompts;
  /** At the start of the pill. On a phone it gives its room to the text while that is typed. */
  menu: ReactNode;
}

export function SearchBar({ search, prompts, menu }: SearchBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useColours();
  const isInUse = search.focused || search.isTyping;
  const isCramped = useIsCramped();
  const showsMenu = useIsWide() || !isInUse;

  return (
    <View style={[styles.pill, search.focused && styles.focused]}>
      {showsMenu && menu}
      <TextInput
        aria-label={t('discover.box.label')}
        placeholder={t(isCramped && showsMenu ? 'common.search' : 'discover.box.placeholder')}
        placeholderTextColor={colours.placeholder}
        value={search.text}
        maxLength={LIMITS.searchLength}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        blurOnSubmit={false}
        onChangeText={search.setText}
        onSubmitEditing={prompts.submit}
        onFocus={prompts.onFocus}
        onBlur={prompts.onBlur}
        onKeyPress={(event) => prompts.onKey(event.nativeEvent.key) && event.preventDefault()}
        style={[styles.input, !showsMenu && styles.alone]}
      />
      <Row gap={0} align="stretch" {...KEEPS_FOCUS}>
        {search.text !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            colour="placeholder"
            label={t('discover.box.clear')}
            onPress={() => search.setText('')}
          />
        )}
        <Touchable aria-label={t('common.search')} onPress={prompts.submit} style={styles.go}>
          <Icon name="search" size={22} colour="onBrand" />
        </Touchable>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    borderWidth: 2,
    borderColor: colours.brand,
    borderRadius: RADIUS.round,
    backgroundColor: colours.card,
  },
  focused: { boxShadow: `0 0 0 4px ${colours.brandTint}` },
  // The pill shows the focus. Below 16, Safari zooms the page to the field.
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: SPACE.small,
    ...FONTS.regular,
    fontSize: 16,
    letterSpacing: -0.5,
    ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  alone: { paddingLeft: SPACE.gutter },
  // It overlaps the pill's border, so that no hairline shows between the two.
  go: {
    width: 50,
    minHeight: TOUCH_TARGET + 2,
    margin: -1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: RADIUS.round,
    borderBottomRightRadius: RADIUS.round,
    backgroundColor: colours.brand,
  },
}));
