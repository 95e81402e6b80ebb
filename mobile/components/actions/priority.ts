import type { Priority } from '@site-audit/core';

import type { Tone } from '@/config/tokens';

export const PRIORITY_TONES: Record<Priority, Tone> = { low: 'info', medium: 'warning', high: 'danger' };
