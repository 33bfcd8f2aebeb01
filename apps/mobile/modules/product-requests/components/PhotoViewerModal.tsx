import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';

import { PhotoViewer } from './PhotoViewer';

interface PhotoViewerModalProps {
  title: string;
  photoKeys: string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewerModal({ title, onClose, ...viewerProps }: PhotoViewerModalProps) {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View
          onAccessibilityEscape={onClose}
          className="flex-1 bg-ink-primary"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-3 py-2 pl-gutter pr-2">
            <AppText variant="heading" color="inverse" numberOfLines={1} className="flex-1">
              {title}
            </AppText>
            <IconButton icon={X} accessibilityLabel="Close" className="bg-card" onPress={onClose} />
          </View>
          <PhotoViewer thumbnailPosition="bottom" {...viewerProps} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
