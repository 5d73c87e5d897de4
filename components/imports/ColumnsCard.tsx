import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Icon, OptionField, Row, RowCard, Sheet, Text } from '@/components/ui';
import { COLUMN_FIELDS, PRICE_FIELDS, type FileColumn, type ImportChoices } from '@/domain/imports';
import { isOneOf } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

import { MappingRow } from './MappingRow';
import { someOf } from './someOf';
import { useFieldWords } from './useFieldWords';

type Corrections = NonNullable<ImportChoices['columns']>;

/** Few files lack these, so one of the columns that are left out probably holds them. */
const KEY_FIELDS = [['stockNumber'], ['carat'], PRICE_FIELDS] as const;

interface ColumnsCardProps {
  columns: FileColumn[];
  corrections: Corrections;
  onCorrect(corrections: Corrections): void;
}

/** Says how the file's columns were understood, and opens a sheet to correct them. */
export function ColumnsCard({ columns, corrections, onCorrect }: ColumnsCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFieldWords();
  const [changes, setChanges] = useState<Corrections>();
  const shown = columns
    .map((column, index) => ({ ...column, name: words.header(column, index) }))
    .filter(({ header, samples }) => header || samples.length > 0);
  const leftOut = shown.filter(({ field }) => !field).map(({ name }) => name);
  const unfound = KEY_FIELDS.filter(
    (fields) => leftOut.length > 0 && !columns.some(({ field }) => isOneOf(fields, field)),
  ).map(([field]) => words.columnField(field));
  const options = COLUMN_FIELDS.map((value) => ({ value, label: words.columnField(value) }));
  const over = (earlier: Corrections, later: Corrections) => [
    ...earlier.filter(({ key }) => !later.some((one) => one.key === key)),
    ...later,
  ];

  function close() {
    setChanges(undefined);
    if (changes?.length) onCorrect(over(corrections, changes));
  }

  return (
    <>
      <RowCard
        icon="grid-outline"
        title={t('imports.columns.summary', {
          used: shown.length - leftOut.length,
          all: shown.length,
        })}
        detail={
          leftOut.length > 0
            ? t('imports.columns.leftOut', { headers: someOf(leftOut) })
            : t('imports.columns.allRead')
        }
        onPress={() => setChanges([])}
      />
      {unfound.length > 0 && (
        <Banner
          tone="warning"
          message={t('imports.columns.unfound', {
            fields: format.list(unfound),
          })}
        />
      )}
      {changes && (
        <Sheet
          visible
          tall
          title={t('imports.columns.title')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          {shown.map((column) => (
            <MappingRow key={column.key} written={column.name} detail={column.samples.join(' · ')}>
              {column.isCost ? (
                <Row gap={6}>
                  <Icon name="lock-closed" size={14} colour="green" />
                  <Text variant="caption" weight="medium" colour="green" style={styles.reason}>
                    {t('imports.columns.cost')}
                  </Text>
                </Row>
              ) : (
                <OptionField
                  hideLabel
                  optional
                  label={t('imports.columns.label', { header: column.name })}
                  placeholder={t('imports.columns.leaveOut')}
                  options={options}
                  value={(changes.find(({ key }) => key === column.key) ?? column).field}
                  onChange={(field) => setChanges(over(changes, [{ key: column.key, field }]))}
                />
              )}
            </MappingRow>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ reason: { flex: 1 } });
