import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { SPACE } from '@/constants/theme';
import { foldText } from '@/domain/text';
import { themedStyles } from '@/hooks/useTheme';
import type { Option } from '@/hooks/useVocabulary';

import { Button } from './Button';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

const SEARCH_FROM = 12;
// The rest of a long list follows once the sheet has opened.
const SHOWN_AT_ONCE = 20;

export interface OptionSheetProps<Value extends string> {
  visible: boolean;
  title: string;
  options: (Option<Value> & { note?: string })[];
  selected: readonly Value[];
  onChange(selected: Value[]): void;
  onClose(): void;
  /** Without it, a choice closes the sheet. */
  multiple?: boolean;
}

/** One or several choices from a list, which can be searched when it is long. */
export function OptionSheet<Value extends string>({
  visible,
  title,
  ...list
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const { options, multiple, onClose } = list;
  return (
    <Sheet
      tall={options.length >= SEARCH_FROM}
      scroll={false}
      footer={multiple && <Button label={t('common.done')} onPress={onClose} />}
      {...{ visible, title, onClose }}
    >
      <OptionList {...list} />
    </Sheet>
  );
}

function OptionList<Value extends string>({
  options,
  selected,
  onChange,
  onClose,
  multiple,
}: Omit<OptionSheetProps<Value>, 'visible' | 'title'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const shownCount = useDeferredValue(options.length, SHOWN_AT_ONCE);
  const wanted = foldText(typed.trim());
  const matching = wanted
    ? options.filter(
        ({ label, value }) => foldText(label).includes(wanted) || foldText(value) === wanted,
      )
    : options;
  const [on, off] = multiple
    ? (['checkbox', 'square-outline'] as const)
    : (['radio-button-on', 'radio-button-off'] as const);

  function choose(value: Value) {
    if (multiple)
      return onChange(
        selected.includes(value) ? selected.filter((one) => one !== value) : [...selected, value],
      );
    onChange([value]);
    onClose();
  }

  return (
    <>
      {options.length >= SEARCH_FROM && (
        <TextField
          hideLabel
          label={t('common.search')}
          icon="search"
          autoCorrect={false}
          value={typed}
          onChange={setTyped}
          style={styles.search}
        />
      )}
      {/* Not a FlatList: in a browser, one opened from another's header cannot scroll. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {matching.length === 0 && (
          <Text colour="secondary" align="center" style={styles.search}>
            {t('common.noOptions', { text: typed })}
          </Text>
        )}
        {matching.slice(0, shownCount).map(({ value, label, note }) => {
          const checked = selected.includes(value);
          return (
            <Touchable
              key={value}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={checked}
              aria-label={note ? `${label}, ${note}` : label}
              onPress={() => choose(value)}
              style={styles.option}
            >
              <Icon
                name={checked ? on : off}
                size={22}
                colour={checked ? 'brand' : 'placeholder'}
              />
              <Text weight={checked ? 'semibold' : 'regular'} style={styles.label}>
                {label}
              </Text>
              {!!note && (
                <Text variant="small" colour="secondary">
                  {note}
                </Text>
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  search: { marginHorizontal: SPACE.gutter, marginVertical: SPACE.between },
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    borderBottomWidth: 1,
    borderBottomColor: colours.inset,
  },
  label: { flex: 1 },
}));
