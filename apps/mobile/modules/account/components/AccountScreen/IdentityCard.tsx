import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { AuthorInitial } from '@/shared/components/AuthorInitial';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { formatMonth } from '@/shared/lib/formatting';
import type { UserResponse } from '@/shared/lib/generated';

import { DisplayNameForm } from './DisplayNameForm';

export function IdentityCard({ user }: { user: UserResponse }) {
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing) {
    return <DisplayNameForm displayName={user.displayName} onClose={() => setIsEditing(false)} />;
  }
  return (
    <Card className="flex-row items-center gap-3 pr-1.5">
      <AuthorInitial name={user.displayName} size="large" />
      <View className="flex-1">
        <AppText variant="heading" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="footnote" color="secondary">
          {user.role === 'curator' && 'Curator · '}Joined {formatMonth(user.createdAt)}
        </AppText>
      </View>
      <IconButton
        icon={Pencil}
        iconSize={18}
        accessibilityLabel="Edit display name"
        onPress={() => setIsEditing(true)}
      />
    </Card>
  );
}
