import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';

import { RowsCard } from '@/shared/components/Card';
import { SettingsRow } from '@/shared/components/SettingsRow';
import type { UserResponse } from '@/shared/lib/generated';

export function AccountLinks({ user }: { user: UserResponse | null }) {
  return (
    <RowsCard>
      {user?.role === 'curator' && (
        <SettingsRow
          icon={ClipboardCheck}
          label="Curator queue"
          onPress={() => router.push('/curator')}
        />
      )}
      {user && (
        <SettingsRow icon={Inbox} label="My requests" onPress={() => router.push('/requests')} />
      )}
      {user && (
        <SettingsRow
          icon={Camera}
          label="Request a product"
          onPress={() => router.push('/requests/new')}
        />
      )}
      <SettingsRow
        icon={Info}
        label="How ShelfLight works"
        description="The score and where our data comes from"
        onPress={() => router.push('/about')}
      />
    </RowsCard>
  );
}
