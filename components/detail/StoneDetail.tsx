import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordViewMutation } from '@/api/endpoints/events';
import { CompareLink } from '@/components/compare/CompareLink';
import { useHeavyParts } from '@/components/deferred/useHeavyParts';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ZoomViewer } from '@/components/photos/ZoomViewer';
import { SaveButton } from '@/components/saved/SaveButton';
import { StonePhoto } from '@/components/stone/StonePhoto';
import { Button, Row, Text } from '@/components/ui';
import type { Listing } from '@/domain/listing';
import { useFormat } from '@/hooks/useFormat';
import { useProfile } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useStoneText } from '@/hooks/useStoneText';
import { useAppSelector } from '@/hooks/useStore';
import { useIsWide } from '@/hooks/useTheme';

import { AttributeTable } from './AttributeTable';
import { CertificateCard } from './CertificateCard';
import { OwnerPanel } from './OwnerPanel';
import { picturesOf } from './pictures';
import { SellersOtherStones, SimilarStones } from './RelatedStones';
import { SellerCard } from './SellerCard';
import { StoneActions } from './StoneActions';
import { StoneHeadline } from './StoneHeadline';
import { OneColumn, TwoColumns } from './StoneLayouts';

export function StoneDetail({ stone }: { stone: Listing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const title = useStoneText().fullTitle(stone);
  const Layout = useIsWide() ? TwoColumns : OneColumn;
  const isOwn = useProfile().id === stone.sellerId;
  const isComparing = useAppSelector(({ compare }) => compare.stones.length > 0);
  const isOnline = useOnline();
  const [recordView] = useRecordViewMutation();
  const [zoomed, setZoomed] = useState<number | null>(null);
  const [reporting, setReporting] = useState(false);
  const { id, publishedAt } = stone;
  const parts = useHeavyParts();
  const pictures = picturesOf(stone);

  useEffect(() => {
    if (isOnline && !isOwn) void recordView(id);
  }, [id, isOnline, isOwn, recordView]);

  return (
    <>
      <Layout
        title={title}
        gallery={(frame) =>
          parts ? (
            <parts.Gallery key={pictures.join()} stone={stone} onZoom={setZoomed} {...frame} />
          ) : (
            <StonePhoto
              fileUrl={pictures[0]}
              style={{ width: frame.width, height: frame.height }}
            />
          )
        }
        actions={
          <>
            {isComparing && <CompareLink raised />}
            {!isOwn && <SaveButton listingId={id} />}
          </>
        }
        facts={
          <>
            <StoneHeadline stone={stone} />
            {isOwn ? <OwnerPanel stone={stone} /> : <SellerCard stone={stone} />}
            <AttributeTable stone={stone} />
          </>
        }
        certificate={
          <CertificateCard stone={stone} onZoom={() => setZoomed(pictures.length - 1)} />
        }
        related={
          publishedAt && (
            <>
              <Row spread wrap>
                <Text variant="caption" colour="secondary">
                  {t('stone.detail.listed', { date: format.date(publishedAt) })}
                </Text>
                {!isOwn && (
                  <Button
                    compact
                    variant="plain"
                    icon="flag-outline"
                    label={t('stone.detail.report')}
                    onPress={() => setReporting(true)}
                  />
                )}
              </Row>
              <SimilarStones id={id} />
              {!isOwn && <SellersOtherStones stone={stone} />}
            </>
          )
        }
        footer={<StoneActions stone={stone} isOwn={isOwn} />}
      />
      <ZoomViewer
        fileUrls={pictures}
        index={zoomed}
        label={title}
        onClose={() => setZoomed(null)}
      />
      <ReportSheet
        target={reporting ? { type: 'listing', id } : null}
        onClose={() => setReporting(false)}
      />
    </>
  );
}
