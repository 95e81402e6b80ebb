import { useEffect, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

export interface LayerProps {
  /** Another layer lies over this one, so it must be out of reach. */
  covered: boolean;
  children: ReactNode;
}

export interface DialogLayerProps extends LayerProps {
  label: string;
  onClose: () => void;
}

export function AppLayer({ covered, children }: LayerProps) {
  return (
    <View collapsable={false} aria-hidden={covered} className="flex-1">
      {children}
    </View>
  );
}

export function DialogLayer({ covered, label, onClose, children }: DialogLayerProps) {
  useEffect(() => {
    if (covered) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [covered, onClose]);

  return (
    <View
      collapsable={false}
      role="dialog"
      aria-label={label}
      aria-hidden={covered}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
