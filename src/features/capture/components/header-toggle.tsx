import type { LucideIcon } from 'lucide-react-native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactElement } from 'react';

import { HeaderButton } from '@/components/ui/header-button';
import type { CameraController } from '@/features/capture/hooks/use-camera';

interface HeaderToggleProps {
  label: string;
  icon: LucideIcon;
  caption?: string;
  isOn: boolean;
  disabled?: boolean;
  onToggle: () => void;
}

export function HeaderToggle({ isOn, onToggle, ...props }: HeaderToggleProps): ReactElement {
  return (
    <HeaderButton
      role="switch"
      aria-checked={isOn}
      tone={isOn ? 'accent' : 'default'}
      onPress={() => onToggle()}
      {...props}
    />
  );
}

export function TorchToggle({ camera }: { camera: CameraController }): ReactElement {
  return (
    <HeaderToggle
      label="Torch"
      icon={Flashlight}
      isOn={camera.isTorchEnabled}
      disabled={camera.status !== 'ready'}
      onToggle={camera.toggleTorch}
    />
  );
}
