import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Box } from './elements';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  /** Also the control's name for screen readers. */
  label: string;
  /** For a control whose label already stands above it, as on a question's card. */
  hideLabel?: boolean;
  required?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export function Field({
  label,
  hideLabel,
  required,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Box className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text variant="label" tone="neutral">
          {label}
          {required && <RequiredMark />}
        </Text>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

/** Goes inside a label's `Text`. Its space doesn't break, so the mark is never alone on a line. */
export function RequiredMark() {
  return (
    <Text variant="label" weight="semibold" tone="danger">
      {'\u00a0*'}
    </Text>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Box accessible role="alert" className="flex-row gap-1.5">
      <Box className="pt-0.5">
        <Icon icon={CircleAlert} tone="danger" size={16} />
      </Box>
      <Text variant="small" tone="danger" className="flex-1">
        {message}
      </Text>
    </Box>
  );
}

/** The box that every kind of field shares. */
export function fieldFrame({
  error,
  focused,
  disabled,
}: {
  error?: string;
  focused?: boolean;
  disabled?: boolean;
}): string {
  const resting = focused ? 'border-primary bg-surface' : 'border-control bg-page';
  const invalid = focused ? 'border-danger-ink bg-surface' : 'border-danger-solid bg-danger-soft';
  return `min-h-12 flex-row items-center rounded-xl border-[1.5px] ${disabled ? 'border-line bg-page' : error ? invalid : resting}`;
}
