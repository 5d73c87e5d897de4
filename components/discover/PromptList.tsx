import { Fragment, type MouseEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';

import { Button, Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { RADIUS, SHADOWS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';
import { themedStyles } from '@/hooks/useTheme';
import { recentSearchesCleared } from '@/store/recentSearches';

import type { Prompt, Prompts } from './usePrompts';

const ICONS: Record<Prompt['source'], IconName> = {
  suggestion: 'search',
  recent: 'time-outline',
  saved: 'bookmark-outline',
  example: 'sparkles-outline',
};

/** A browser would take the focus from the search box, and close this list, before a click ends. */
export const KEEPS_FOCUS = Platform.OS === 'web' && {
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
};

/** Floats over the top of its parent. Place it clear of the chips, which show how the text is read. */
export function PromptList({ prompts, maxWidth }: { prompts: Prompts; maxWidth?: number }) {
  const { offered, active } = prompts;
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  if (offered.length === 0) return null;

  return (
    <View
      role="group"
      aria-label={t('discover.prompts.label')}
      style={[styles.panel, { maxWidth }]}
      {...KEEPS_FOCUS}
    >
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.list}>
        {offered.map((prompt, index) => {
          const { source, label, note, choose } = prompt;
          return (
            <Fragment key={`${index} ${label}`}>
              {source !== 'suggestion' && source !== offered[index - 1]?.source && (
                <Row spread style={styles.heading}>
                  <Text variant="badge" colour="secondary">
                    {t(`discover.prompts.${source}`)}
                  </Text>
                  {source === 'recent' && (
                    <Button
                      compact
                      variant="plain"
                      label={t('common.clear')}
                      onPress={() => dispatch(recentSearchesCleared())}
                    />
                  )}
                </Row>
              )}
              <Touchable
                aria-label={note ? `${label}, ${note}` : label}
                onPress={choose}
                style={[styles.prompt, prompt === active && styles.active]}
              >
                <Icon name={ICONS[source]} size={18} colour="violet" />
                <Text variant="small" weight="medium" numberOfLines={2} style={styles.label}>
                  {label}
                </Text>
                <Text
                  variant="caption"
                  weight="medium"
                  colour={source === 'saved' ? 'orange' : 'secondary'}
                >
                  {note}
                </Text>
              </Touchable>
            </Fragment>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: {
    position: 'absolute',
    top: 2,
    left: SPACE.gutter,
    right: SPACE.gutter,
    maxHeight: '90%',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADIUS.feature,
    backgroundColor: colours.card,
    boxShadow: SHADOWS.floating,
  },
  list: { padding: 6 },
  heading: { minHeight: 32, paddingHorizontal: 10 },
  prompt: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    paddingHorizontal: 10,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.card,
  },
  active: { backgroundColor: colours.brandTint },
  label: { flex: 1 },
}));
