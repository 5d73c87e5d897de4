import { WantedGem } from '@/components/finder/WantedGem';
import { StonePhoto } from '@/components/stone/StonePhoto';
import { RADIUS } from '@/constants/theme';
import type { Thread } from '@/domain/chat';

export function SubjectPicture({ thread, size }: { thread: Thread; size: number }) {
  return thread.requirement ? (
    <WantedGem wanted={thread.requirement} size={size} />
  ) : (
    <StonePhoto
      fileUrl={thread.listing?.photos[0]}
      size={size}
      style={{ borderRadius: RADIUS.card }}
    />
  );
}
