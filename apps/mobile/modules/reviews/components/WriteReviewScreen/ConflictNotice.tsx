import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { StarRating } from '@/shared/components/StarRating';
import type { ReviewContent } from '@/shared/lib/generated';

interface ConflictNoticeProps {
  unsavedContent: ReviewContent;
  onRestore: (content: ReviewContent) => void;
}

/** Explains why an earlier review has opened, and offers the content that it displaced. */
export function ConflictNotice({ unsavedContent, onRestore }: ConflictNoticeProps) {
  return (
    <View className="gap-2">
      <Notice
        tone="amber"
        icon={Info}
        title="You’ve already reviewed this food"
        message="Your earlier review is open below."
      />
      <Card title="What you just wrote">
        <StarRating rating={unsavedContent.rating} />
        <AppText variant="callout" selectable>
          {unsavedContent.text}
        </AppText>
        <Button
          label="Use this instead"
          variant="secondary"
          size="small"
          onPress={() => onRestore(unsavedContent)}
        />
      </Card>
    </View>
  );
}
