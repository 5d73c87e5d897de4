import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, type ButtonProps } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { listingMoves, type Listing, type MoveTarget } from '@/domain/listing';

interface MoveButtonsProps extends Pick<ButtonProps, 'disabled'> {
  from: Pick<Listing, 'status' | 'pausedReason'>;
  onMove(to: MoveTarget): void;
  /** The move that is under way. */
  busy?: MoveTarget;
  /** Words alone, for a row of a long list. */
  quiet?: boolean;
  /** Other buttons, to stand before them. */
  children?: ReactNode;
}

/** A button for each move that the lifecycle allows. */
export function MoveButtons({ from, onMove, busy, quiet, disabled, children }: MoveButtonsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap gap={quiet ? SPACE.between : SPACE.small} style={!quiet && styles.row}>
      {children}
      {listingMoves(from).map((to) => {
        const offers = to === 'active';
        return (
          <Button
            key={to}
            compact
            label={t(`stock.moves.${offers && from.status !== 'draft' ? 'relist' : to}`)}
            variant={quiet ? 'plain' : offers ? 'filled' : 'tinted'}
            tone={offers ? 'orange' : 'brand'}
            needsConnection={!quiet}
            busy={busy === to}
            disabled={disabled || !!busy}
            onPress={() => onMove(to)}
            style={!quiet && styles.grow}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACE.small },
  grow: { flexGrow: 1, flexBasis: 120 },
});
