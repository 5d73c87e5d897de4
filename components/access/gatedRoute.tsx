import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gate } from '@/domain/access';
import type { TextKey } from '@/domain/language';

import { Gated } from './Gated';

/** Makes a route of a screen that only some members may open. */
export function gated(gate: Gate, title: TextKey, GuardedScreen: ComponentType) {
  return function GatedRoute() {
    const { t } = useTranslation();
    return (
      <Gated gate={gate} title={t(title, { defaultValue: title })}>
        <GuardedScreen />
      </Gated>
    );
  };
}
