import { useState } from 'react';
import { View } from 'react-native';

import { SessionExpiredNotice } from '@/modules/session/components/SessionExpiredNotice';
import { AppText } from '@/shared/components/AppText';
import { NavigationHeader } from '@/shared/components/NavigationHeader';

import { CuratorGate } from '../CuratorGate';
import { SegmentedControl } from '../SegmentedControl';
import { DraftsSection } from './DraftsSection';
import { ReportedReviewsSection } from './ReportedReviewsSection';
import { RequestsSection } from './RequestsSection';

const SECTIONS = [
  { value: 'requests', label: 'Requests', caption: 'Pending requests, oldest first' },
  { value: 'drafts', label: 'Drafts', caption: 'Approved, but not published yet' },
  { value: 'reviews', label: 'Reviews', caption: 'Reported reviews' },
] as const;

function CuratorQueue({ curatorId }: { curatorId: string }) {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('requests');

  return (
    <>
      <NavigationHeader title="Curator queue" />
      <View className="gap-stack px-gutter pb-2">
        <SegmentedControl
          accessibilityLabel="Queue section"
          options={SECTIONS}
          selectedValue={section}
          onChange={setSection}
        />
        <SessionExpiredNotice />
        <AppText variant="footnote" color="secondary">
          {SECTIONS.find(({ value }) => value === section)?.caption}
        </AppText>
      </View>
      {section === 'requests' && <RequestsSection curatorId={curatorId} />}
      {section === 'drafts' && <DraftsSection curatorId={curatorId} />}
      {section === 'reviews' && <ReportedReviewsSection curatorId={curatorId} />}
    </>
  );
}

export function CuratorQueueScreen() {
  return <CuratorGate>{(curatorId) => <CuratorQueue curatorId={curatorId} />}</CuratorGate>;
}
