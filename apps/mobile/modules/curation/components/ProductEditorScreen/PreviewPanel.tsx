import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { LoadingIndicator } from '@/shared/components/LoadingIndicator';
import { Notice } from '@/shared/components/Notice';
import type { ProductPreview } from '@/shared/lib/generated';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import type { PreviewState } from '../../hooks/useProductPreview';

interface PreviewPanelProps {
  state: PreviewState;
  children: (preview: ProductPreview) => ReactNode;
}

/** Renders derived values, or the reason why the form currently has none. */
export function PreviewPanel({ state, children }: PreviewPanelProps) {
  const noticeProps = { tone: 'neutral', icon: CircleAlert, title: 'No preview' } as const;

  switch (state.status) {
    case 'loading':
      return <LoadingIndicator />;
    case 'invalid':
      return <Notice {...noticeProps} message="Fix the fields marked in red." />;
    case 'failed':
      return (
        <Notice {...noticeProps} message={state.error.message}>
          <Button label="Retry" variant="text" size="small" onPress={state.retry} />
        </Notice>
      );
    case 'ready':
      return (
        <View
          aria-busy={state.isOutdated}
          className={mergeClassNames('gap-2.5', state.isOutdated && 'opacity-40')}
        >
          {children(state.preview)}
        </View>
      );
  }
}
