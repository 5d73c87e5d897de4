import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, QueryView, type Query } from '@/components/ui';

interface SteadyViewProps<Data> {
  query: Query<Data> & { data?: Data };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** A `QueryView` that dims the last answer while the next one loads, so the page does not jump. */
export function SteadyView<Data>({ query, skeleton, children }: SteadyViewProps<Data>) {
  const isChanging = query.isFetching && query.currentData === undefined;
  return (
    <QueryView
      query={isChanging ? { ...query, currentData: query.data } : query}
      skeleton={skeleton}
    >
      {(data) => (
        <Column aria-busy={isChanging} style={isChanging && styles.changing}>
          {children(data)}
        </Column>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ changing: { opacity: 0.5 } });
