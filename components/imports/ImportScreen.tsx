import { useLeaveGuard } from '@/components/ui';

import { DoneStep } from './DoneStep';
import { FileStep } from './FileStep';
import { MatchStep } from './MatchStep';
import { ReviewStep } from './ReviewStep';
import { useStockImport, type StockImport } from './useStockImport';
import { WorkStep } from './WorkStep';

function CurrentStep({ flow }: { flow: StockImport }) {
  const { step, opened, imported, work } = flow;
  if (work) return <WorkStep step={step} work={work} onCancel={flow.cancel} />;
  if (!opened || step === 'file') return <FileStep flow={flow} />;
  if (imported) return <DoneStep opened={opened} counts={imported} />;
  const Step = step === 'match' ? MatchStep : ReviewStep;
  return <Step flow={flow} opened={opened} />;
}

export function ImportScreen() {
  const flow = useStockImport();
  const { counts, rows } = flow.opened?.preview ?? {};
  const hasNews = counts?.unchanged !== rows?.length;
  const { leaveSheet } = useLeaveGuard(
    flow.step !== 'file' && hasNews && !flow.imported && !flow.work?.writes,
  );
  return (
    <>
      <CurrentStep flow={flow} />
      {leaveSheet}
    </>
  );
}
